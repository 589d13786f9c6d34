// The base of every custom control: a minimum target size, and pressed and disabled looks.

import { Pressable, StyleSheet } from 'react-native';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE, PRESSED_OPACITY } from '../../constants/theme.js';
import { recordButtonPress } from '../../utils/doubleTap.js';

/** The accessibility props that express `isSelected`, by role. */
const SELECTION_PROPS = {
  button: (isSelected) => ({
    accessibilityState: { selected: isSelected },
    'aria-pressed': isSelected,
  }),
  tab: (isSelected) => ({ 'aria-selected': isSelected }),
  radio: (isSelected) => ({ 'aria-checked': isSelected }),
  switch: (isSelected) => ({ 'aria-checked': isSelected }),
};

export default function Touchable({
  label,
  role = 'button',
  isSelected,
  disabled,
  style,
  ...pressableProps
}) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPressOut={recordButtonPress}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...SELECTION_PROPS[role](isSelected)}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: PRESSED_OPACITY, transform: [{ scale: 0.97 }] },
  disabled: { opacity: DISABLED_OPACITY },
});

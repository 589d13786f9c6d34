// A full-size text button. `variant` is 'primary', 'secondary' or 'danger'.

import { Button } from 'react-native-paper';
import {
  DISABLED_OPACITY,
  MAX_FONT_SCALE,
  MIN_TOUCH_SIZE,
  TEXT_STYLES,
} from '../../constants/theme.js';
import { useStyles } from '../../hooks/useStyles.js';
import { useTheme } from '../../hooks/useTheme.js';
import { recordButtonPress } from '../../utils/doubleTap.js';
import Icon from './Icon.js';

const VARIANT_COLORS = {
  primary: { fill: 'accent', border: 'accent', text: 'onAccent' },
  secondary: { fill: 'panel', border: 'line', text: 'text' },
  danger: { fill: 'danger', border: 'danger', text: 'onDanger' },
};

export default function AppButton({
  label,
  icon,
  variant = 'secondary',
  isLarge = false,
  disabled,
  onPress,
  style,
}) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { fill, border, text } = VARIANT_COLORS[variant];
  return (
    <Button
      mode="contained"
      compact
      accessibilityLabel={label}
      icon={icon && (({ color }) => <Icon name={icon} color={color} size={18} />)}
      buttonColor={colors[fill]}
      textColor={colors[text]}
      disabled={disabled}
      onPress={onPress}
      onPressOut={recordButtonPress}
      maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
      style={[
        styles.button,
        { borderColor: colors[border] },
        isLarge && styles.large,
        disabled && styles.disabled,
        style,
      ]}
      contentStyle={isLarge ? styles.largeContent : styles.content}
      labelStyle={[isLarge ? TEXT_STYLES.button : TEXT_STYLES.value, styles.label]}
    >
      {label}
    </Button>
  );
}

const createStyles = ({ shadows }) => ({
  button: { borderRadius: 12, borderWidth: 1 },
  large: { borderRadius: 16, boxShadow: shadows.glow },
  disabled: { opacity: DISABLED_OPACITY },
  content: { minHeight: MIN_TOUCH_SIZE },
  largeContent: { minHeight: 50 },
  label: { marginHorizontal: 8 },
});

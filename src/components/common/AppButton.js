// A full-size text button. `variant` is 'primary', 'secondary' or 'danger'.

import { Button } from 'react-native-paper';
import { DISABLED_OPACITY, MAX_FONT_SCALE, TEXT_STYLES } from '../../constants/theme.js';
import { useStyles } from '../../hooks/useStyles.js';
import { useTheme } from '../../hooks/useTheme.js';
import Icon from './Icon.js';

const VARIANT_COLORS = {
  primary: { fill: 'accent', text: 'onAccent' },
  secondary: { fill: 'panel', text: 'text' },
  danger: { fill: 'danger', text: 'onDanger' },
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
  const { fill, text } = VARIANT_COLORS[variant];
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
      maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
      style={[
        styles.button,
        styles[variant],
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

const createStyles = ({ colors, shadows }) => ({
  button: { borderRadius: 12 },
  secondary: { boxShadow: `inset 0 0 0 1px ${colors.line}` },
  large: { borderRadius: 16, boxShadow: shadows.glow },
  disabled: { opacity: DISABLED_OPACITY },
  content: { minHeight: 46 },
  largeContent: { minHeight: 52 },
  label: { marginHorizontal: 8 },
});

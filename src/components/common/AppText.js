// Text in one of the theme's type styles. `color` names a theme color.

import { Text } from 'react-native';
import { MAX_FONT_SCALE, TEXT_STYLES } from '../../constants/theme.js';
import { useTheme } from '../../hooks/useTheme.js';

export default function AppText({
  variant = 'body',
  color = 'text',
  isCompact = false,
  style,
  ...textProps
}) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={isCompact ? MAX_FONT_SCALE.compact : MAX_FONT_SCALE.regular}
      style={[TEXT_STYLES[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}

// A small capsule button for headers and rows. `variant` is 'accent', 'panel' or 'outlined'.

import { View } from 'react-native';
import { useStyles } from '../../hooks/useStyles.js';
import { useTheme } from '../../hooks/useTheme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

export default function PillButton({ label, icon, variant = 'accent', ...touchableProps }) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const color = variant === 'accent' ? 'onAccent' : 'text';
  return (
    <Touchable label={label} {...touchableProps}>
      <View style={[styles.pill, styles[variant]]}>
        {icon && <Icon name={icon} color={colors[color]} size={16} />}
        <AppText variant={variant === 'accent' ? 'value' : 'chip'} color={color} isCompact>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const createStyles = ({ colors }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    height: 36,
    paddingHorizontal: 12,
    borderRadius: 18,
  },
  accent: { paddingHorizontal: 16, backgroundColor: colors.accent },
  panel: { backgroundColor: colors.panel },
  outlined: { borderWidth: 1, borderColor: colors.secondaryText },
});

// One of Home's two large buttons that start a project.

import { View } from 'react-native';
import { useStyles } from '../../hooks/useStyles.js';
import { useTheme } from '../../hooks/useTheme.js';
import AppText from '../common/AppText.js';
import Icon from '../common/Icon.js';
import Touchable from '../common/Touchable.js';

export default function SourceButton({ label, detail, icon, isPrimary, onPress }) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const color = isPrimary ? 'onAccent' : 'text';
  return (
    <Touchable
      label={label}
      accessibilityHint={detail}
      onPress={onPress}
      style={[styles.button, isPrimary && styles.primary]}
    >
      <Icon name={icon} color={colors[color]} size={28} />
      <View>
        <AppText variant="button" color={color} isCompact>
          {label}
        </AppText>
        <AppText variant="caption" color={isPrimary ? color : 'secondaryText'} isCompact>
          {detail}
        </AppText>
      </View>
    </Touchable>
  );
}

const createStyles = ({ colors, shadows }) => ({
  button: {
    flex: 1,
    alignItems: 'flex-start',
    justifyContent: 'flex-start',
    gap: 16,
    padding: 16,
    borderRadius: 16,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.panel,
  },
  primary: { borderColor: colors.accent, backgroundColor: colors.accent, boxShadow: shadows.glow },
});

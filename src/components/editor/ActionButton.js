// A small icon over a label, in the Editor's row of actions.

import { StyleSheet } from 'react-native';
import { useTheme } from '../../hooks/useTheme.js';
import AppText from '../common/AppText.js';
import Icon from '../common/Icon.js';
import Touchable from '../common/Touchable.js';

export default function ActionButton({ label, icon, ...touchableProps }) {
  const { colors } = useTheme();
  return (
    <Touchable label={label} style={styles.button} {...touchableProps}>
      <Icon name={icon} color={colors.text} size={20} />
      <AppText variant="tile" color="secondaryText" isCompact numberOfLines={1}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, gap: 2 },
});

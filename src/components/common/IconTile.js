// An icon on a rounded square. `fill` and `color` name theme colors.

import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme.js';
import Icon from './Icon.js';

export default function IconTile({ icon, fill = 'accentWash', color = 'accentLettering', style }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors[fill] }, style]}>
      <Icon name={icon} color={colors[color]} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 46, height: 46, borderRadius: 14, alignItems: 'center', justifyContent: 'center' },
});

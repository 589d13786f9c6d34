// An icon tile with a label beneath, one of a row of equal-width tools or tabs.

import { StyleSheet } from 'react-native';
import AppText from './AppText.js';
import IconTile from './IconTile.js';
import Touchable from './Touchable.js';

const TILE_COLORS = {
  normal: { fill: 'panel', color: 'text' },
  selected: { fill: 'accent', color: 'onAccent' },
  highlighted: { fill: 'accentWash', color: 'accentLettering' },
};

export default function ToolTile({
  label,
  icon,
  isSelected,
  variant = 'normal',
  ...touchableProps
}) {
  return (
    <Touchable label={label} isSelected={isSelected} style={styles.cell} {...touchableProps}>
      <IconTile
        icon={icon}
        style={styles.tile}
        {...TILE_COLORS[isSelected ? 'selected' : variant]}
      />
      <AppText
        variant="tile"
        color={isSelected ? 'text' : 'secondaryText'}
        isCompact

        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, justifyContent: 'flex-start', gap: 4 },
  tile: { width: 52 },
  label: { paddingHorizontal: 1, textAlign: 'center' },
});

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
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, gap: 4 },
  tile: { width: 52 },
  // A long label may overhang its cell on a narrow screen.
  label: { width: 96, maxWidth: 96, textAlign: 'center', pointerEvents: 'none' },
});

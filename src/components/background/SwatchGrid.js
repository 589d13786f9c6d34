// The preset colors, with a ring around the selected one.

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SWATCHES } from '../../constants/swatches.js';
import { useStyles } from '../../hooks/useStyles.js';
import Touchable from '../common/Touchable.js';

export default function SwatchGrid({ selectedColor, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.grid}>
      {SWATCHES.map(({ id, color }) => (
        <Touchable
          key={id}
          label={t(`swatches.${id}`)}
          isSelected={color === selectedColor}
          onPress={() => onSelect(color)}
          style={styles.cell}
        >
          <View style={[styles.ring, color === selectedColor && styles.selected]}>
            <View style={[styles.swatch, { backgroundColor: color }]} />
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const createStyles = ({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -12 },
  cell: { width: '16.6%' },
  ring: { padding: 2, borderRadius: 21, borderWidth: 2.5, borderColor: 'transparent' },
  selected: { borderColor: colors.accent },
  swatch: {
    width: 32,
    height: 32,
    borderRadius: 16,
    borderWidth: 1,
    borderColor: colors.strongLine,
  },
});

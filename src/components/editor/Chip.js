// A small toggle for a tool option.

import { View } from 'react-native';
import { useStyles } from '../../hooks/useStyles.js';
import AppText from '../common/AppText.js';
import Touchable from '../common/Touchable.js';

export default function Chip({ label, isSelected, ...touchableProps }) {
  const styles = useStyles(createStyles);
  return (
    <Touchable label={label} isSelected={isSelected} {...touchableProps}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        <AppText variant="chip" color={isSelected ? 'onAccent' : 'text'} isCompact>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const createStyles = ({ colors }) => ({
  chip: {
    paddingHorizontal: 11,
    paddingVertical: 8,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.panel,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
});

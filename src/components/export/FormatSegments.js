// The choice of file format.

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStyles } from '../../hooks/useStyles.js';
import AppText from '../common/AppText.js';
import Touchable from '../common/Touchable.js';

export default function FormatSegments({ formats, selectedFormat, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={t('export.format')} style={styles.track}>
      {formats.map((format) => {
        const isSelected = format === selectedFormat;
        return (
          <Touchable
            key={format}
            role="radio"
            label={t(`export.${format}`)}
            isSelected={isSelected}
            onPress={() => onSelect(format)}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText variant="value" color={isSelected ? 'onAccent' : 'secondaryText'} isCompact>
                {t(`export.${format}`)}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors }) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: 4,
    borderRadius: 22,
    backgroundColor: colors.panel,
  },
  segment: {
    height: 36,
    minWidth: 68,
    paddingHorizontal: 12,
    borderRadius: 18,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selected: { backgroundColor: colors.accent },
});

// Explains how to place the subject on an image, and puts it back with one tap.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DEFAULT_SUBJECT_TRANSFORM } from '../../constants/defaults.js';
import { useSelector } from '../../hooks/useObservable.js';
import { hasSameFields } from '../../utils/hasSameFields.js';
import AppText from '../common/AppText.js';
import PillButton from '../common/PillButton.js';

export default function PlacementRow({ session }) {
  const { t } = useTranslation();
  const isAtDefault = useSelector(session.state, ({ subjectTransform }) =>
    hasSameFields(subjectTransform, DEFAULT_SUBJECT_TRANSFORM),
  );
  return (
    <View style={styles.row}>
      <AppText variant="caption" color="secondaryText" isCompact style={styles.hint}>
        {t('background.placementHint')}
      </AppText>
      <PillButton
        variant="panel"
        icon="locate-outline"
        label={t('background.resetPosition')}
        disabled={isAtDefault}
        onPress={() => session.setSubjectTransform(DEFAULT_SUBJECT_TRANSFORM)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, marginTop: -4 },
  hint: { flex: 1 },
});

// Sliders that change the subject live. Cancel restores the values that the sheet opened with.

import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DEFAULT_ADJUSTMENTS } from '../../constants/defaults.js';
import { ADJUSTMENT_RANGES } from '../../constants/limits.js';
import { useObservable } from '../../hooks/useObservable.js';
import BottomSheet from '../common/BottomSheet.js';
import IconButton from '../common/IconButton.js';
import PillButton from '../common/PillButton.js';
import SliderRow from '../common/SliderRow.js';

const UNIT_KEYS = { smooth: 'common.pixels', opacity: 'common.percent' };

export default function AdjustSheet({ session, visible, onLayout, onClose }) {
  const { t } = useTranslation();
  const adjustments = useObservable(session.state, 'adjustments');
  /** The values before the first change since the sheet opened; null while nothing has changed. */
  const originalAdjustments = useRef(null);

  function changeAdjustment(name, value) {
    const current = session.state.get().adjustments;
    originalAdjustments.current ??= current;
    session.setAdjustments({ ...current, [name]: value });
  }

  function closeSheet() {
    originalAdjustments.current = null;
    onClose();
  }

  function cancelChanges() {
    if (originalAdjustments.current) session.setAdjustments(originalAdjustments.current);
    closeSheet();
  }

  function formatValue(name, value) {
    if (UNIT_KEYS[name]) return t(UNIT_KEYS[name], { value });
    return value > 0 ? t('common.positive', { value }) : String(value);
  }

  return (
    <BottomSheet
      visible={visible}
      title={t('editor.adjust')}
      leftAction={<PillButton variant="panel" label={t('common.cancel')} onPress={cancelChanges} />}
      rightAction={<PillButton label={t('common.done')} onPress={closeSheet} />}
      hasScrim={false}
      maxHeightFraction={0.62}
      onDismiss={cancelChanges}
      onLayout={onLayout}
    >
      {Object.entries(ADJUSTMENT_RANGES).map(([name, range]) => (
        <View key={name} style={styles.row}>
          <SliderRow
            label={t(`adjust.${name}`)}
            value={adjustments[name]}
            valueText={formatValue(name, adjustments[name])}
            range={range}
            onChange={(value) => changeAdjustment(name, value)}
            style={styles.slider}
          />
          <IconButton
            icon="refresh-outline"
            label={t('adjust.reset', { name: t(`adjust.${name}`) })}
            disabled={adjustments[name] === DEFAULT_ADJUSTMENTS[name]}
            onPress={() => changeAdjustment(name, DEFAULT_ADJUSTMENTS[name])}
            style={styles.reset}
          />
        </View>
      ))}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 10 },
  slider: { flex: 1 },
  reset: { marginRight: -4 },
});

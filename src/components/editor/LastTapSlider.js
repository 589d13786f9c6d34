// Repeats the latest Magic Tap at another intensity, at most once per frame.

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { INTENSITY_RANGE } from '../../constants/limits.js';
import { useFrameThrottle } from '../../hooks/useFrameThrottle.js';
import SliderRow from '../common/SliderRow.js';

export default function LastTapSlider({ cutout, intensity }) {
  const { t } = useTranslation();
  const adjustLastTap = useFrameThrottle((nextIntensity) =>
    cutout.applyEdit((editor) => editor.adjustLastTap(nextIntensity)),
  );

  return (
    <SliderRow
      label={t('editor.adjustLastTap')}
      value={intensity}
      range={INTENSITY_RANGE}
      isCompact
      onChange={adjustLastTap}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1, marginTop: 8 },
});

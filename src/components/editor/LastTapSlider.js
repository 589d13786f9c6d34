// Repeats the latest Magic Tap at another intensity, at most once per frame.

import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { INTENSITY_RANGE } from '../../constants/limits.js';
import SliderRow from '../common/SliderRow.js';

export default function LastTapSlider({ cutout, intensity }) {
  const { t } = useTranslation();
  const frameId = useRef(0);
  useEffect(() => () => cancelAnimationFrame(frameId.current), []);

  function adjustLastTap(nextIntensity) {
    cancelAnimationFrame(frameId.current);
    frameId.current = requestAnimationFrame(() =>
      cutout.applyEdit((editor) => editor.adjustLastTap(nextIntensity)),
    );
  }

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

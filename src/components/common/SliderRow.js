// An integer slider under its label and value.

import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/theme.js';
import { useTheme } from '../../hooks/useTheme.js';
import { clamp } from '../../utils/clamp.js';
import AppText from './AppText.js';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const ACCESSIBILITY_STEP_COUNT = 20;

export default function SliderRow({
  label,
  value,
  valueText = String(value),
  range,
  isCompact = false,
  onChange,
  style,
}) {
  const { colors } = useTheme();

  function stepValue({ nativeEvent }) {
    const step = Math.ceil((range.max - range.min) / ACCESSIBILITY_STEP_COUNT);
    const change = nativeEvent.actionName === 'increment' ? step : -step;
    onChange(clamp(value + change, range.min, range.max));
  }

  return (
    <View style={style}>
      <View aria-hidden style={styles.caption}>
        <AppText variant={isCompact ? 'chip' : 'label'} isCompact={isCompact}>
          {label}
        </AppText>
        <AppText variant={isCompact ? 'chip' : 'value'} isCompact={isCompact}>
          {valueText}
        </AppText>
      </View>
      {/* VoiceOver cannot adjust the library's slider, so this view is the accessible control. */}
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={range.min}
        aria-valuemax={range.max}
        aria-valuenow={value}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={stepValue}
      >
        <View aria-hidden>
          {/* The library treats value=0 as unset, so the slider counts from 0 at `range.min`. */}
          <Slider
            accessibilityRole="none"
            minimumValue={0}
            maximumValue={range.max - range.min}
            step={1}
            tapToSeek
            value={value - range.min}
            onValueChange={(offset) => onChange(Math.round(offset) + range.min)}
            minimumTrackTintColor={colors.accent}
            maximumTrackTintColor={colors.strongLine}
            thumbTintColor={colors.accent}
            style={styles.slider}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The caption overlaps the empty top of the slider's touch area.
  caption: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: -9 },
  // A row stretches Android's SeekBar to the full height.
  slider: { flexDirection: 'row', height: MIN_TOUCH_SIZE },
});

// An integer slider under its label and value.

import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/theme.js';
import { useTheme } from '../../hooks/useTheme.js';
import AppText from './AppText.js';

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
      {/* The library treats value=0 as unset, so the slider counts from 0 at `range.min`. */}
      <Slider
        accessibilityLabel={label}
        accessibilityValue={{ text: valueText }}
        aria-valuemin={range.min}
        aria-valuemax={range.max}
        aria-valuenow={value}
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
  );
}

const styles = StyleSheet.create({
  // The caption overlaps the empty top of the slider's touch area.
  caption: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: -9 },
  slider: { height: MIN_TOUCH_SIZE },
});

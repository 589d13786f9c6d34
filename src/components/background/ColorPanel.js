// The Color tab: picker, hex field, brightness and swatches, all showing the same color.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useObservable } from '../../hooks/useObservable.js';
import { convertHexToHsv, convertHsvToHex } from '../../utils/color.js';
import SliderRow from '../common/SliderRow.js';
import HexInput from './HexInput.js';
import HueSaturationPicker from './HueSaturationPicker.js';
import SwatchGrid from './SwatchGrid.js';

const BRIGHTNESS_RANGE = { min: 0, max: 100 };

export default function ColorPanel({ session }) {
  const { t } = useTranslation();
  const color = useObservable(session.state, 'lastColor');
  const [pickedHsv, setPickedHsv] = useState(null);
  // Grays and black have no hue, so the picked HSV is kept while it still describes `color`.
  const hsv =
    pickedHsv && convertHsvToHex(pickedHsv) === color ? pickedHsv : convertHexToHsv(color);
  const brightness = Math.round(hsv.value * 100);

  function changeHsv(fields) {
    const nextHsv = { ...hsv, ...fields };
    setPickedHsv(nextHsv);
    session.setBackgroundColor(convertHsvToHex(nextHsv));
  }

  return (
    <View>
      {/* The hex field is in the top row, where the keyboard cannot cover it. */}
      <View style={styles.pickerRow}>
        <HueSaturationPicker
          hue={hsv.hue}
          saturation={hsv.saturation}
          onChange={(fields) => changeHsv({ ...fields, value: hsv.value || 1 })}
        />
        <HexInput color={color} onChange={session.setBackgroundColor} />
      </View>
      <SliderRow
        label={t('background.brightness')}
        value={brightness}
        valueText={t('common.percent', { value: brightness })}
        range={BRIGHTNESS_RANGE}
        onChange={(percent) => changeHsv({ value: percent / 100 })}
      />
      <SwatchGrid selectedColor={color} onSelect={session.setBackgroundColor} />
    </View>
  );
}

const styles = StyleSheet.create({
  pickerRow: { flexDirection: 'row', gap: 14, marginBottom: 12 },
});

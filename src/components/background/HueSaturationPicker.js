// A field with hue from left to right and saturation from bottom to top.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { PHOTO_COLORS } from '../../constants/theme.js';
import { useLayoutSize } from '../../hooks/useLayoutSize.js';
import { useTheme } from '../../hooks/useTheme.js';
import { clamp } from '../../utils/clamp.js';
import { convertHsvToHex } from '../../utils/color.js';
import Ring from '../canvas/Ring.js';
import SvgLayer from '../canvas/SvgLayer.js';
import TouchSurface from '../canvas/TouchSurface.js';

const HUE_STOPS = [0, 60, 120, 180, 240, 300, 360];

export default function HueSaturationPicker({ hue, saturation, onChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [size, onLayout] = useLayoutSize();

  function selectColor([touch]) {
    onChange({
      hue: clamp(touch.x / size.width, 0, 1) * 360,
      saturation: 1 - clamp(touch.y / size.height, 0, 1),
    });
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t('background.hueSaturation')}
      onLayout={onLayout}
      style={styles.field}
    >
      {size && (
        <>
          <SvgLayer size={size}>
            <Defs>
              <LinearGradient id="hue" x1="0" y1="0" x2="1" y2="0">
                {HUE_STOPS.map((stopHue) => (
                  <Stop
                    key={stopHue}
                    offset={stopHue / 360}
                    stopColor={convertHsvToHex({ hue: stopHue, saturation: 1, value: 1 })}
                  />
                ))}
              </LinearGradient>
              <LinearGradient id="saturation" x1="0" y1="0" x2="0" y2="1">
                <Stop offset={0} stopColor={PHOTO_COLORS.white} stopOpacity={0} />
                <Stop offset={1} stopColor={PHOTO_COLORS.white} stopOpacity={1} />
              </LinearGradient>
            </Defs>
            <Rect {...size} rx={12} fill="url(#hue)" />
            <Rect {...size} rx={12} fill="url(#saturation)" stroke={colors.line} />
          </SvgLayer>
          <Ring
            center={{ x: (hue / 360) * size.width, y: (1 - saturation) * size.height }}
            radius={8}
            strokeWidth={3}
          />
          <TouchSurface handler={{ onStart: selectColor, onMove: selectColor }} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, minHeight: 96 },
});

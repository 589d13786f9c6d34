// An SVG layer over a canvas that lets touches through.

import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

export default function SvgLayer({ size, style, testID, children }) {
  return (
    <View testID={testID} style={[styles.layer, style]}>
      <Svg width={size.width} height={size.height}>
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
});

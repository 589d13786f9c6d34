// An invisible layer that fills its parent and reports touches to `handler`.

import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useTouchGesture } from '../../hooks/useTouchGesture.js';

export default function TouchSurface({ handler }) {
  const gesture = useTouchGesture(handler);
  return (
    <GestureDetector gesture={gesture}>
      <View testID="touch-surface" collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}

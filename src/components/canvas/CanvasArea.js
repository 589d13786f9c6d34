// The part of a screen that shows the photo. `children(size)` renders once it is measured.

import { View } from 'react-native';
import { useLayoutSize } from '../../hooks/useLayoutSize.js';
import { useStyles } from '../../hooks/useStyles.js';

export default function CanvasArea({ label, overlay, hasMargin = false, children }) {
  const styles = useStyles(createStyles);
  const [size, onLayout] = useLayoutSize();
  return (
    <View style={[styles.area, hasMargin && styles.margin]}>
      <View
        testID="photo-canvas"
        accessible
        role="img"
        aria-label={label}
        onLayout={onLayout}
        style={styles.canvas}
      >
        {size && children(size)}
      </View>
      {overlay}
    </View>
  );
}

const createStyles = ({ colors }) => ({
  area: { flex: 1, backgroundColor: colors.canvas },
  margin: { padding: 12 },
  canvas: { flex: 1, overflow: 'hidden' },
});

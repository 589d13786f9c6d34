// The raised panel of controls at the bottom of a screen.

import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_COLUMN, GUTTER } from '../../constants/theme.js';
import { useStyles } from '../../hooks/useStyles.js';

export default function Dock({ style, children }) {
  const insets = useSafeAreaInsets();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.corners}>
      <View style={[styles.dock, { paddingBottom: insets.bottom }]}>
        <View style={[styles.content, style]}>{children}</View>
      </View>
    </View>
  );
}

const createStyles = ({ colors, shadows }) => ({
  corners: { backgroundColor: colors.canvas },
  dock: {
    borderTopLeftRadius: 22,
    borderTopRightRadius: 22,
    backgroundColor: colors.raised,
    boxShadow: shadows.dock,
  },
  content: { ...CONTENT_COLUMN, gap: 10, padding: GUTTER },
});

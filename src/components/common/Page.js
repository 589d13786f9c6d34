// The root view of a screen, inset from the top and the sides. Its content handles the bottom.

import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../../hooks/useStyles.js';

export default function Page({ children }) {
  const { top, left, right } = useSafeAreaInsets();
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.page, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      {children}
    </View>
  );
}

const createStyles = ({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
});

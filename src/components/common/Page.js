// The root view of a screen, inset from the top and the sides. Its content handles the bottom.
// TalkBack skips it while a task runs or a modal covers it.

import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFeedback } from '../../context/FeedbackContext.js';
import { useObservable } from '../../hooks/useObservable.js';
import { useStyles } from '../../hooks/useStyles.js';

export default function Page({ isCovered = false, children }) {
  const { top, left, right } = useSafeAreaInsets();
  const hasTask = useObservable(useFeedback().state, 'taskName') !== null;
  const styles = useStyles(createStyles);
  return (
    <View
      importantForAccessibility={isCovered || hasTask ? 'no-hide-descendants' : 'auto'}
      style={[styles.page, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      {children}
    </View>
  );
}

const createStyles = ({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
});

// Shows the current toast below the header, clear of the controls.

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HEADER_HEIGHT } from '../../constants/theme.js';
import { useFeedback } from '../../context/FeedbackContext.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useObservable } from '../../hooks/useObservable.js';
import { useStyles } from '../../hooks/useStyles.js';
import AppText from './AppText.js';

export default function Toast() {
  const { t } = useTranslation();
  const feedback = useFeedback();
  const insets = useSafeAreaInsets();
  const styles = useStyles(createStyles);
  const toast = useObservable(feedback.state, 'toast');
  const message = toast && t(toast.messageKey);
  useAnnouncement(message);

  if (!toast) return null;
  return (
    <View style={[styles.layer, { top: insets.top + HEADER_HEIGHT }]}>
      <Snackbar
        key={toast.id}
        visible
        duration={Snackbar.DURATION_SHORT}
        onDismiss={feedback.dismissToast}
        wrapperStyle={styles.wrapper}
        style={styles.snackbar}
        contentStyle={styles.content}
      >
        <AppText variant="label" color="page" isCompact style={styles.text}>
          {message}
        </AppText>
      </Snackbar>
    </View>
  );
}

const createStyles = ({ shadows }) => ({
  layer: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  wrapper: { position: 'relative', alignItems: 'center', paddingBottom: 0 },
  snackbar: { maxWidth: 288, borderRadius: 24, boxShadow: shadows.floating },
  content: { flex: -1, marginHorizontal: 24, pointerEvents: 'none' },
  text: { textAlign: 'center' },
});

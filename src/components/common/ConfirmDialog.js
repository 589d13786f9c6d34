// Asks before an action that discards work.

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useStyles } from '../../hooks/useStyles.js';
import AppButton from './AppButton.js';
import AppText from './AppText.js';

const MAX_WIDTH = 360;
const SIDE_MARGIN = 24;

export default function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}) {
  const { t } = useTranslation();
  // Paper applies width and maxWidth to different views on iOS, so the width is computed here.
  const width = Math.min(MAX_WIDTH, useSafeAreaFrame().width - 2 * SIDE_MARGIN);
  const styles = useStyles(createStyles);
  return (
    <Portal>
      <Dialog visible={visible} onDismiss={onCancel} style={[styles.dialog, { width }]}>
        <View role="alertdialog" aria-label={title} style={styles.content}>
          <AppText variant="headline" role="heading" style={styles.text}>
            {title}
          </AppText>
          <AppText color="secondaryText" style={styles.text}>
            {message}
          </AppText>
          <View style={styles.buttons}>
            <AppButton
              label={cancelLabel ?? t('common.cancel')}
              onPress={onCancel}
              style={styles.button}
            />
            <AppButton
              label={confirmLabel}
              variant="danger"
              onPress={onConfirm}
              style={styles.button}
            />
          </View>
        </View>
      </Dialog>
    </Portal>
  );
}

const createStyles = ({ shadows }) => ({
  dialog: {
    alignSelf: 'center',
    borderRadius: 20,
    boxShadow: shadows.floating,
  },
  content: { gap: 8, paddingHorizontal: 20, paddingBottom: 20 },
  text: { textAlign: 'center' },
  buttons: { flexDirection: 'row', gap: 10, marginTop: 12 },
  button: { flex: 1 },
});

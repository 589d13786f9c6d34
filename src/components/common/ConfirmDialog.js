// Asks before an action that discards work.

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { useStyles } from '../../hooks/useStyles.js';
import AppButton from './AppButton.js';
import AppText from './AppText.js';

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
  const styles = useStyles(createStyles);
  return (
    <Portal>
      <Dialog visible={visible} onDismiss={onCancel} style={styles.dialog}>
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
    width: '86%',
    maxWidth: 360,
    borderRadius: 20,
    boxShadow: shadows.floating,
  },
  content: { gap: 8, paddingHorizontal: 20, paddingBottom: 20 },
  text: { textAlign: 'center' },
  buttons: { flexDirection: 'row', gap: 10, marginTop: 12 },
  button: { flex: 1 },
});

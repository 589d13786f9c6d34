// Explains the permission that the last action lacked. Renders nothing if there is none.

import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFeedback } from '../../context/FeedbackContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useObservable } from '../../hooks/useObservable.js';
import { useStyles } from '../../hooks/useStyles.js';
import InfoRow from './InfoRow.js';
import PillButton from './PillButton.js';

export default function PermissionCard() {
  const { t } = useTranslation();
  const services = useServices();
  const feedback = useFeedback();
  const styles = useStyles(createStyles);
  const errorCode = useObservable(feedback.state, 'deniedPermission');
  const isFocused = useIsFocused();
  const title = errorCode && isFocused ? t(`errors.${errorCode}`) : null;

  useAnnouncement(title);
  // The card belongs to the screen on which the action failed.
  useFocusEffect(useCallback(() => feedback.clearDeniedPermission, [feedback]));

  function openSettings() {
    services
      .openSettings()
      .then(feedback.clearDeniedPermission, (error) =>
        feedback.reportError(error, 'errors.openSettingsFailed'),
      );
  }

  if (!title) return null;
  return (
    <View role="alert" style={styles.card}>
      <InfoRow icon="lock-closed-outline" title={title} detail={t(`permission.${errorCode}`)}>
        <PillButton
          variant="outlined"
          label={t('permission.openSettings')}
          onPress={openSettings}
        />
      </InfoRow>
    </View>
  );
}

const createStyles = ({ colors }) => ({
  card: { padding: 12, paddingBottom: 8, borderRadius: 16, backgroundColor: colors.panel },
});

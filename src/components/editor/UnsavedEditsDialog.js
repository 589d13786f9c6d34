// Saves pending edits before the Editor leaves the stack, and asks first if that fails.

import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../context/FeedbackContext.js';
import ConfirmDialog from '../common/ConfirmDialog.js';

export default function UnsavedEditsDialog({ session }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { runTask } = useFeedback();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(true, ({ data }) =>
    runTask('autosave', async () => {
      if (await session.flush()) navigation.dispatch(data.action);
      else setBlockedAction(data.action);
    }),
  );

  return (
    <ConfirmDialog
      visible={blockedAction !== null}
      title={t('editor.unsavedTitle')}
      message={t('editor.unsavedMessage')}
      cancelLabel={t('editor.stay')}
      confirmLabel={t('editor.leave')}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  );
}

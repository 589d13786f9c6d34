// Saves pending edits before the Editor leaves the stack, and asks first if that fails.

import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../context/FeedbackContext.js';
import { useObservable } from '../../hooks/useObservable.js';
import ConfirmDialog from '../common/ConfirmDialog.js';

export default function UnsavedEditsDialog({ autosave }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { runTask } = useFeedback();
  const hasUnsavedChanges = useObservable(autosave.hasUnsavedChanges);
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) =>
    runTask('autosave', async () => {
      if (await autosave.flush()) navigation.dispatch(data.action);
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

import { useEffect } from 'react';
import { useFeedback } from '../context/FeedbackContext.js';
import { useRepeatedPressCheck } from './useRepeatedPressCheck.js';

/** Returns the Save and Share actions for `exportOptions`; see createExporter. */
export function useExportActions(exporter, exportOptions) {
  const feedback = useFeedback();
  const isRepeatedPress = useRepeatedPressCheck();

  // The "Saved" toast does not follow the user to the next screen.
  useEffect(() => feedback.dismissToast, [feedback]);

  async function savePicture() {
    if (isRepeatedPress('save')) return;
    feedback.clearDeniedPermission();
    await feedback.runTask('export', async () => {
      await exporter.saveFile(await exporter.prepareFile(exportOptions));
      feedback.showToast('export.saved');
    });
  }

  async function sharePicture() {
    if (isRepeatedPress('share')) return;
    const file = await feedback.runTask('export', () => exporter.prepareFile(exportOptions));
    if (!file) return;
    // The share sheet may never answer, so it runs outside the blocking task.
    try {
      await exporter.shareFile(file);
    } catch (error) {
      feedback.reportError(error, 'tasks.export.failure');
    }
  }

  return { savePicture, sharePicture };
}

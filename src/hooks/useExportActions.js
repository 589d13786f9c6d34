import { useEffect, useState } from 'react';
import { useFeedback } from '../context/FeedbackContext.js';
import { useRepeatedPressCheck } from './useRepeatedPressCheck.js';

/** Returns the Export screen's commands, and `trimRect`, which is null while trimming is off. */
export function useExportActions(exporter, format) {
  const feedback = useFeedback();
  const isRepeatedPress = useRepeatedPressCheck();
  const [trimRect, setTrimRect] = useState(null);
  const exportOptions = { format, isTrimmed: trimRect !== null };

  // The "Saved" toast does not follow the user to the next screen.
  useEffect(() => feedback.dismissToast, [feedback]);

  function setTrimmed(isTrimmed) {
    if (isTrimmed) feedback.runTask('export', () => setTrimRect(exporter.getVisibleBounds()));
    else setTrimRect(null);
  }

  async function savePicture() {
    if (isRepeatedPress(`save-${format}-${exportOptions.isTrimmed}`)) return;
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

  return { trimRect, setTrimmed, savePicture, sharePicture };
}

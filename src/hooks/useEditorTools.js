import { useEffect, useState } from 'react';
import { useFeedback } from '../context/FeedbackContext.js';
import { useObservable } from './useObservable.js';

/** Holds the Editor's tool selection and returns it with the toolbar's commands. */
export function useEditorTools(session, cutout) {
  const { runTask, showToast } = useFeedback();
  const [tool, setTool] = useState('magicTap');
  const [everywhere, setEverywhere] = useState(false);
  // Each crop creates a new cutout, and so a new offer.
  const [cutoutWithDismissedOffer, setCutoutWithDismissedOffer] = useState(null);
  const cropPath = useObservable(session.state, 'cropPath');
  const autoStatus = useObservable(cutout.state, 'autoStatus');

  useEffect(() => {
    if (autoStatus === 'noSubject') showToast('editor.autoNoSubject');
  }, [autoStatus, showToast]);

  const releaseLastTap = () => cutout.applyEdit((editor) => editor.releaseLastTap());
  const dismissAutoOffer = () => setCutoutWithDismissedOffer(cutout);

  function selectTool(nextTool) {
    if (nextTool !== tool) releaseLastTap();
    dismissAutoOffer();
    setTool(nextTool);
  }

  function toggleEverywhere() {
    releaseLastTap();
    setEverywhere(!everywhere);
  }

  function runAuto() {
    dismissAutoOffer();
    // The task only loads the source photo and queues Auto, which then shows its own progress.
    runTask('auto', session.applyAuto);
  }

  return {
    tool,
    everywhere,
    isAutoRunning: autoStatus === 'running',
    offersAuto: cropPath !== null && cutout !== cutoutWithDismissedOffer,
    selectTool,
    toggleEverywhere,
    runAuto,
    dismissAutoOffer,
    releaseLastTap,
    undoStep: () => cutout.applyEdit((editor) => editor.undo()),
    redoStep: () => cutout.applyEdit((editor) => editor.redo()),
    resetMask: () => cutout.applyEdit((editor) => editor.reset()),
  };
}

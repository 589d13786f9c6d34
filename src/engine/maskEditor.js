import { createBrushStroke } from './brushStroke.js';
import { createMagicBrushStroke } from './magicBrushStroke.js';
import { eraseSimilarPixels } from './magicTap.js';
import { createMaskDocument } from './maskDocument.js';
import { completeMagicBrush, isolateSubject, softenSelection } from './slicedEdits.js';

const STROKE_FACTORIES = {
  erase: createBrushStroke,
  fill: createBrushStroke,
  magicBrush: createMagicBrushStroke,
};

/**
 * Creates the editor of one working image. `mask` defaults to all 255. An edit shows its plain
 * result in `subject` at once; `runSlice` or `finishRefinement` then refines it within the same
 * undo step. Points and sizes are in image pixels.
 */
export function createMaskEditor({ image, mask }) {
  const maskDocument = createMaskDocument(image, mask);
  const { maskedImage, tileIndex } = maskDocument;
  // Two generators, run in this order: the rest of the last step, and the color update after it.
  let stepWork = null;
  let colorWork = mask ? maskDocument.updateRimColors() : null;
  // True while `stepWork` holds a visible change that is not in the history yet.
  let hasPendingStep = false;
  let stroke = null;
  let lastTap = null;
  // The tap that `stepWork` is refining, and one that was undone before it reached the history.
  let pendingTap = null;
  let undoneTap = null;
  let autoStatus = 'idle';
  let autoProgress = 0;

  function closeStep() {
    stroke = null;
    stepWork = null;
    pendingTap = null;
    hasPendingStep = false;
    if (autoStatus === 'running') autoStatus = 'idle';
    colorWork = maskDocument.updateRimColors();
  }

  function discardStep() {
    maskDocument.rollBackStep();
    closeStep();
  }

  /** Runs the generator `refinement`, if any, and commits the step. An error rolls it back. */
  function* completeStep(refinement) {
    try {
      if (refinement) yield* refinement;
      if (yield* maskDocument.commitStep()) undoneTap = null;
      closeStep();
    } catch (error) {
      discardStep();
      throw error;
    }
  }

  function isRefined() {
    return !stepWork && !colorWork;
  }

  /** Runs one slice of refinement, or else of idle preparation. Returns true while work remains. */
  function runSlice() {
    if (stepWork) {
      const progress = stepWork.next().value;
      if (autoStatus === 'running' && progress > autoProgress) autoProgress = progress;
    } else if (colorWork) {
      if (colorWork.next().done) colorWork = null;
    } else if (!stroke) {
      tileIndex.prepareNextBand();
    }
    return !isRefined() || (!stroke && !tileIndex.isPrepared());
  }

  function finishRefinement() {
    while (!isRefined()) runSlice();
  }

  /** Commits the last step. No edit reads the updated colors, so none waits for `colorWork`. */
  function finishPreviousEdit() {
    endStroke();
    while (stepWork) runSlice();
    autoStatus = 'idle';
    autoProgress = 0;
  }

  function beginStroke(point, options) {
    const createStroke = STROKE_FACTORIES[options.tool];
    if (!createStroke) throw new RangeError(`Unknown stroke tool: ${options.tool}`);
    finishPreviousEdit();
    // The color update would read the mask while the stroke writes it, so it restarts afterward.
    colorWork = null;
    const painter = createStroke(maskDocument, options);
    stroke = { painter, options, points: [] };
    extendStroke([point]);
  }

  function extendStroke(points) {
    if (!stroke) return;
    const segments = points.map((end) => {
      const start = stroke.points[stroke.points.length - 1] ?? end;
      stroke.points.push(end);
      return { start, end };
    });
    maskDocument.markRectsChanged(stroke.painter.addSegments(segments));
  }

  function endStroke() {
    if (!stroke) return;
    const isMagicBrush = stroke.options.tool === 'magicBrush';
    hasPendingStep = maskDocument.hasStepChanges();
    stepWork = completeStep(isMagicBrush ? completeMagicBrush(maskDocument, stroke) : null);
    stroke = null;
    releaseLastTap();
  }

  function cancelStroke() {
    if (stroke) discardStep();
  }

  function performTap(tap) {
    const rects = eraseSimilarPixels(maskDocument, tap);
    if (rects.length === 0) return;
    lastTap = { ...tap, baseRevision: maskDocument.getRevision() };
    maskDocument.markRectsChanged(rects);
    pendingTap = tap;
    hasPendingStep = true;
    stepWork = completeStep(tap.smartEdges ? softenSelection(maskDocument, rects) : null);
  }

  function applyMagicTap(point, options) {
    finishPreviousEdit();
    performTap({ ...options, point });
  }

  /** Repeats the last tap at `intensity`, replacing its undo step. */
  function adjustLastTap(intensity) {
    if (!lastTap || stroke || intensity === lastTap.intensity) return;
    if (maskDocument.getRevision() === lastTap.baseRevision) discardStep();
    else maskDocument.removeLastStep();
    performTap({ ...lastTap, intensity });
  }

  function releaseLastTap() {
    lastTap = null;
  }

  function* runAuto(options) {
    const hasSubject = yield* isolateSubject(maskDocument, options);
    if (!hasSubject) autoStatus = 'noSubject';
  }

  function applyAuto(options) {
    finishPreviousEdit();
    releaseLastTap();
    autoStatus = 'running';
    stepWork = completeStep(runAuto(options));
  }

  /** Undo drops the refinement of a tap instead of waiting for it, and Redo repeats the tap. */
  function undo() {
    releaseLastTap();
    if (pendingTap) {
      undoneTap = pendingTap;
      maskDocument.clearRedoSteps();
      discardStep();
      return;
    }
    finishPreviousEdit();
    if (maskDocument.canUndo()) maskDocument.undo();
    closeStep();
  }

  function redo() {
    finishPreviousEdit();
    if (maskDocument.canRedo()) {
      maskDocument.redo();
      closeStep();
    } else if (undoneTap) {
      performTap(undoneTap);
      undoneTap = null;
    }
    releaseLastTap();
  }

  function reset() {
    discardStep();
    if (!maskDocument.isPristine()) maskDocument.reset();
    finishPreviousEdit();
    releaseLastTap();
    undoneTap = null;
    finishRefinement();
  }

  function getState() {
    return {
      canUndo: hasPendingStep || maskDocument.canUndo(),
      canRedo: !hasPendingStep && (undoneTap !== null || maskDocument.canRedo()),
      isPristine: !hasPendingStep && !undoneTap && maskDocument.isPristine(),
      isStroking: stroke !== null,
      isRefined: isRefined(),
      lastTapIntensity: lastTap?.intensity ?? null,
      autoStatus,
      autoProgress,
      revision: maskDocument.getRevision(),
    };
  }

  return {
    image,
    mask: maskedImage.mask,
    subject: maskedImage.subject,
    beginStroke,
    extendStroke,
    endStroke,
    cancelStroke,
    applyMagicTap,
    adjustLastTap,
    releaseLastTap,
    applyAuto,
    undo,
    redo,
    reset,
    runSlice,
    finishRefinement,
    takeDirtyRects: maskDocument.takeDirtyRects,
    getState,
  };
}

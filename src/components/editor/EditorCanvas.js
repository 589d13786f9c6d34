// The zoomable cut-out with its loupe and cursor, and the layer that receives the touches.

import { useMemo } from 'react';
import useLatestCallback from 'use-latest-callback';
import { DEFAULT_ADJUSTMENTS } from '../../constants/defaults.js';
import { PHOTO_COLORS } from '../../constants/theme.js';
import { useSettings } from '../../context/SettingsContext.js';
import { useObservable } from '../../hooks/useObservable.js';
import { useTheme } from '../../hooks/useTheme.js';
import { drawLoupe, drawPreview } from '../../render/preview.js';
import { createPlainScene, NO_BACKGROUND } from '../../render/scene.js';
import { createEditorTouchHandler } from '../../services/touch/editorTouchHandler.js';
import { getLoupeCenter, getLoupeMagnification } from '../../utils/loupe.js';
import { getViewport } from '../../utils/viewport.js';
import PictureView from '../canvas/PictureView.js';
import TouchSurface from '../canvas/TouchSurface.js';
import BrushCursor from './BrushCursor.js';

const ERASED_PREVIEW_ADJUSTMENTS = { ...DEFAULT_ADJUSTMENTS, opacity: 25 };
/** From this zoom on, image pixels are drawn as sharp squares. */
const CRISP_ZOOM = 5;

export default function EditorCanvas({
  session,
  cutout,
  camera,
  tool,
  everywhere,
  backdrop,
  isLocked,
  size,
}) {
  const { colors, checkerColors } = useTheme();
  const settings = useSettings();
  const adjustments = useObservable(session.state, 'adjustments');
  const getContext = useLatestCallback(() => ({
    canvasSize: size,
    tool,
    everywhere,
    settings: settings.state.get(),
  }));
  const touchHandler = useMemo(
    () => createEditorTouchHandler({ cutout, camera, getContext }),
    [cutout, camera, getContext],
  );
  const { cursor } = touchHandler;

  function createPreview() {
    const scenes = [{ ...session.getScene(), ...NO_BACKGROUND, adjustments }];
    if (tool === 'fill') {
      scenes.unshift({
        ...createPlainScene(cutout.workingTiles),
        adjustments: ERASED_PREVIEW_ADJUSTMENTS,
      });
    }
    const solidColor = PHOTO_COLORS[backdrop];
    return {
      scenes,
      viewport: getViewport(cutout.size, size, camera.get()),
      checkerColors: backdrop === 'checkerboard' ? checkerColors : [solidColor, solidColor],
      sampling: camera.get().zoom >= CRISP_ZOOM ? 'nearest' : 'linear',
    };
  }

  function draw(canvas) {
    touchHandler.flushStroke();
    const preview = createPreview();
    drawPreview(canvas, preview);
    if (!cursor.get()) return;
    const { point, loupeSide, brushRadius } = cursor.get();
    drawLoupe(canvas, preview, {
      center: getLoupeCenter(loupeSide, size),
      target: point,
      magnification: getLoupeMagnification(brushRadius),
      fillColor: colors.canvas,
    });
  }

  return (
    <>
      <PictureView size={size} draw={draw} observables={[cutout.pixelRevision, camera, cursor]} />
      <BrushCursor cursor={cursor} canvasSize={size} />
      {!isLocked && <TouchSurface handler={touchHandler} />}
    </>
  );
}

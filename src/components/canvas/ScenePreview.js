// The project's current result, fitted to `size`. `rect` optionally selects a part of it.

import { useTheme } from '../../hooks/useTheme.js';
import { drawPreview } from '../../render/preview.js';
import { getSceneSize } from '../../render/scene.js';
import { getRectSize } from '../../utils/size.js';
import { getViewport } from '../../utils/viewport.js';
import PictureView from './PictureView.js';

export default function ScenePreview({ session, size, rect }) {
  const { checkerColors } = useTheme();

  function draw(canvas) {
    const scene = session.getScene();
    const shownSize = rect ? getRectSize(rect) : getSceneSize(scene);
    drawPreview(canvas, {
      scenes: [scene],
      viewport: getViewport(shownSize, size),
      checkerColors,
      rect,
    });
  }

  const observables = [session.state, session.state.get().cutout.pixelRevision];
  return <PictureView size={size} draw={draw} observables={observables} />;
}

// The uncropped photo with the lasso layer on top.

import { useEffect, useMemo } from 'react';
import { useTheme } from '../../hooks/useTheme.js';
import { drawPreview } from '../../render/preview.js';
import { createPlainScene } from '../../render/scene.js';
import { createTiledImage } from '../../render/tiledImage.js';
import { createLassoTouchHandler } from '../../services/touch/lassoTouchHandler.js';
import { getViewport } from '../../utils/viewport.js';
import PictureView from '../canvas/PictureView.js';
import TouchSurface from '../canvas/TouchSurface.js';
import LassoOutline from './LassoOutline.js';

export default function CropCanvas({ photo, lasso, size }) {
  const { checkerColors } = useTheme();
  const viewport = useMemo(() => getViewport(photo, size), [photo, size]);
  const touchHandler = useMemo(() => createLassoTouchHandler(lasso, viewport), [lasso, viewport]);
  const photoTiles = useMemo(() => createTiledImage(photo), [photo]);
  useEffect(() => photoTiles.dispose, [photoTiles]);

  function draw(canvas) {
    drawPreview(canvas, { scenes: [createPlainScene(photoTiles)], viewport, checkerColors });
  }

  return (
    <>
      <PictureView size={size} draw={draw} observables={[]} />
      <LassoOutline lasso={lasso} viewport={viewport} size={size} />
      <TouchSurface handler={touchHandler} />
    </>
  );
}

import { Skia } from '@shopify/react-native-skia';
import { THUMBNAIL_SIDE } from '../constants/limits.js';
import { limitSize } from '../utils/size.js';
import { encodeBitmap, readBitmap } from './codecs.js';
import { drawScene, getSceneSize } from './scene.js';
import { withResources } from './withResources.js';

/**
 * Draws `scene` into a bitmap on the CPU, independently of the screen density. `size` defaults to
 * the scene's own size. `baseColor` fills the bitmap before the scene is drawn.
 */
export function rasterizeScene(scene, { size, baseColor = 'transparent' } = {}) {
  const sceneSize = getSceneSize(scene);
  const { width, height } = size ?? sceneSize;
  return withResources((track) => {
    const surface = track(Skia.Surface.Make(width, height));
    if (!surface) throw new Error(`Surface.Make failed for width=${width}, height=${height}`);
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color(baseColor));
    canvas.scale(width / sceneSize.width, height / sceneSize.height);
    drawScene(canvas, scene);
    return readBitmap(track(surface.makeImageSnapshot()));
  });
}

export function encodeThumbnail(scene) {
  const size = limitSize(getSceneSize(scene), THUMBNAIL_SIDE);
  return encodeBitmap(rasterizeScene(scene, { size }));
}

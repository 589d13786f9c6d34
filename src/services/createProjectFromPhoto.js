import { MAX_WORKING_SIDE } from '../constants/limits.js';
import { decodeBitmap } from '../render/codecs.js';
import { encodeThumbnail } from '../render/rasterizeScene.js';
import { createPlainScene } from '../render/scene.js';
import { createTiledImage } from '../render/tiledImage.js';
import { withResources } from '../render/withResources.js';

/** Imports the picked `asset` as a new project. Returns its id and the decoded `source`. */
export async function createProjectFromPhoto({ services, store, asset }) {
  const bytes = await services.images.normalizeImage(asset, MAX_WORKING_SIDE);
  const bitmap = decodeBitmap(bytes);
  const thumbnail = withResources((track) =>
    encodeThumbnail(createPlainScene(track(createTiledImage(bitmap)))),
  );
  const project = await store.createProject({ source: bytes, thumbnail });
  return { projectId: project.id, source: { bytes, bitmap } };
}

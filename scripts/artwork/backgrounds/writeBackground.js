import path from 'node:path';
import { renderShader } from '../shading/renderShader.js';
import { SHADER_FACTORIES } from './catalog.js';

const BACKGROUND_SIDE = 2048;
const THUMBNAIL_SIDE = 240;

// A lower quality quantizes the dither away. Dense texture needs no dither, so those backgrounds
// take a lower quality, which keeps the set under 4 MB.
const DEFAULT_JPEG_QUALITY = 90;
const JPEG_QUALITY_OVERRIDES = { paper: 87, sunset: 88, wood: 85 };

/** Writes `<id>.jpg` and `<id>-thumb.jpg`, without metadata, to `outputDirectory`. */
export async function writeBackground(id, outputDirectory) {
  const shader = await SHADER_FACTORIES[id]();
  const quality = JPEG_QUALITY_OVERRIDES[id] ?? DEFAULT_JPEG_QUALITY;
  const image = renderShader(shader, BACKGROUND_SIDE).jpeg({ quality });
  await image.toFile(path.join(outputDirectory, `${id}.jpg`));
  await image.resize(THUMBNAIL_SIDE).toFile(path.join(outputDirectory, `${id}-thumb.jpg`));
}

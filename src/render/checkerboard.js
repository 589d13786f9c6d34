import { FilterMode, MipmapMode, Skia, TileMode } from '@shopify/react-native-skia';
import { CHECKER_CELL_SIZE } from '../constants/theme.js';
import { createImage } from './codecs.js';
import { withResources } from './withResources.js';

/** One paint per pair of colors, kept for the life of the app so that frames upload nothing. */
const paintCache = new Map();

function createCheckerboardPaint([evenColor, oddColor]) {
  const cellColors = [evenColor, oddColor, oddColor, evenColor];
  const channels = cellColors.flatMap((color) => Array.from(Skia.Color(color)));
  const data = Uint8Array.from(channels, (channel) => Math.round(channel * 255));
  return withResources((track) => {
    const image = track(createImage({ width: 2, height: 2, data }));
    const matrix = track(Skia.Matrix());
    matrix.scale(CHECKER_CELL_SIZE, CHECKER_CELL_SIZE);
    const { Repeat } = TileMode;
    const paint = Skia.Paint();
    paint.setAntiAlias(false);
    paint.setShader(
      track(image.makeShaderOptions(Repeat, Repeat, FilterMode.Nearest, MipmapMode.None, matrix)),
    );
    return paint;
  });
}

/** Fills the Skia rect `area` with squares that alternate between the two `colors`. */
export function drawCheckerboard(canvas, area, colors) {
  const cacheKey = colors.join();
  if (!paintCache.has(cacheKey)) paintCache.set(cacheKey, createCheckerboardPaint(colors));
  canvas.drawRect(area, paintCache.get(cacheKey));
}

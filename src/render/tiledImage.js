import { FilterMode, MipmapMode, Skia, TileMode } from '@shopify/react-native-skia';
import { cropBitmap } from '../engine/bitmap.js';
import { expandRect, getFullRect, intersectRects, isRectEmpty } from '../engine/rect.js';
import { createPremultipliedImage } from './codecs.js';
import { withResources } from './withResources.js';

const TILE_SIZE = 256;
/** Pixels that a tile shares with each neighbor, so that filters and mipmaps leave no seam. */
const TILE_OVERLAP = 8;

function createTiles(bitmap) {
  const fullRect = getFullRect(bitmap);
  const tiles = [];
  for (let top = 0; top < bitmap.height; top += TILE_SIZE) {
    for (let left = 0; left < bitmap.width; left += TILE_SIZE) {
      const cell = { left, top, right: left + TILE_SIZE, bottom: top + TILE_SIZE };
      tiles.push({
        drawRect: intersectRects(cell, fullRect),
        imageRect: intersectRects(expandRect(cell, TILE_OVERLAP), fullRect),
        shaders: null,
      });
    }
  }
  return tiles;
}

function createTileShaders(bitmap, imageRect) {
  return withResources((track) => {
    // Filtering straight alpha would blend the black of erased pixels into the subject's edge.
    const image = track(createPremultipliedImage(cropBitmap(bitmap, imageRect)));
    const matrix = track(Skia.Matrix());
    matrix.translate(imageRect.left, imageRect.top);
    const createShader = (filterMode, mipmapMode) =>
      image.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, filterMode, mipmapMode, matrix);
    return {
      linear: createShader(FilterMode.Linear, MipmapMode.Nearest),
      nearest: createShader(FilterMode.Nearest, MipmapMode.None),
    };
  });
}

function releaseTile(tile) {
  tile.shaders?.linear.dispose();
  tile.shaders?.nearest.dispose();
  tile.shaders = null;
}

/**
 * Makes a mutable bitmap drawable. Skia cannot update part of an image, so the bitmap is split
 * into tiles, and only invalidated tiles are copied to Skia again.
 */
export function createTiledImage(bitmap) {
  const { width, height } = bitmap;
  const tiles = createTiles(bitmap);

  function invalidateRects(rects) {
    for (const tile of tiles) {
      const isDirty = rects.some((rect) => !isRectEmpty(intersectRects(rect, tile.imageRect)));
      if (isDirty) releaseTile(tile);
    }
  }

  /**
   * Fills `extent`, a rect that contains the bitmap; the border pixels repeat out to its edges.
   * `sampling` is 'linear' or 'nearest'. Replaces the shader of `paint`.
   */
  function draw(canvas, paint, { extent, sampling }) {
    // Anti-aliased tile edges would show as seams.
    paint.setAntiAlias(false);
    for (const tile of tiles) {
      const { left, top, right, bottom } = tile.drawRect;
      const x = left === 0 ? extent.left : left;
      const y = top === 0 ? extent.top : top;
      const endX = right === width ? extent.right : right;
      const endY = bottom === height ? extent.bottom : bottom;
      tile.shaders ??= createTileShaders(bitmap, tile.imageRect);
      paint.setShader(tile.shaders[sampling]);
      canvas.drawRect({ x, y, width: endX - x, height: endY - y }, paint);
    }
  }

  return {
    width,
    height,
    getBitmap: () => bitmap,
    invalidateRects,
    draw,
    dispose: () => tiles.forEach(releaseTile),
  };
}

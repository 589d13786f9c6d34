// Summarizes an image in square tiles, so that a magic tool can accept or reject a whole tile
// without reading its pixels. A band is one row of tiles.

// 16 px tiles fit between the details of most photos and take about 2 ms to classify on Hermes.
export const INDEX_TILE_SHIFT = 4;
const TILE_SIZE = 1 << INDEX_TILE_SHIFT;

/** Returns the range of each channel in `rect`, or null if it has a transparent pixel. */
function measureColorBox(pixels, width, { left, top, right, bottom }) {
  let minRed = 255;
  let minGreen = 255;
  let minBlue = 255;
  let maxRed = 0;
  let maxGreen = 0;
  let maxBlue = 0;
  for (let y = top; y < bottom; y++) {
    const rowEnd = y * width + right;
    for (let index = y * width + left; index < rowEnd; index++) {
      const pixel = pixels[index];
      if (pixel === 0) return null;
      const red = pixel & 255;
      const green = (pixel >> 8) & 255;
      const blue = (pixel >> 16) & 255;
      if (red < minRed) minRed = red;
      if (red > maxRed) maxRed = red;
      if (green < minGreen) minGreen = green;
      if (green > maxGreen) maxGreen = green;
      if (blue < minBlue) minBlue = blue;
      if (blue > maxBlue) maxBlue = blue;
    }
  }
  return { minRed, maxRed, minGreen, maxGreen, minBlue, maxBlue };
}

/** Creates the index of a masked image. It is valid at every stage of its preparation. */
export function createTileIndex({ width, height, mask, imagePixels, findMaskRunEnd }) {
  const columnCount = Math.ceil(width / TILE_SIZE);
  const bandCount = Math.ceil(height / TILE_SIZE);
  const colorBoxesByBand = [];
  const erasedFlags = new Uint8Array(columnCount * bandCount);
  const isBandStale = new Uint8Array(bandCount).fill(1);

  function measureBand(band) {
    const top = band * TILE_SIZE;
    const bottom = Math.min(top + TILE_SIZE, height);
    return Array.from({ length: columnCount }, (_, column) => {
      const left = column * TILE_SIZE;
      const right = Math.min(left + TILE_SIZE, width);
      return measureColorBox(imagePixels, width, { left, top, right, bottom });
    });
  }

  function scanBandMask(band) {
    const bandFlags = erasedFlags.subarray(band * columnCount, (band + 1) * columnCount).fill(0);
    const bottom = Math.min((band + 1) * TILE_SIZE, height);
    for (let y = band * TILE_SIZE; y < bottom; y++) {
      const rowStart = y * width;
      let left = 0;
      while (left < width) {
        let right = findMaskRunEnd(rowStart + left, rowStart + width) - rowStart;
        if (mask[rowStart + left] === 0) {
          const endColumn = ((right - 1) >> INDEX_TILE_SHIFT) + 1;
          bandFlags.fill(1, left >> INDEX_TILE_SHIFT, endColumn);
          right = endColumn * TILE_SIZE;
        }
        left = right;
      }
    }
    isBandStale[band] = 0;
  }

  /** Returns null if the tile has a transparent pixel or has not been measured yet. */
  function getColorBox(band, column) {
    return band < colorBoxesByBand.length ? colorBoxesByBand[band][column] : null;
  }

  function hasErasedPixel(band, column) {
    if (isBandStale[band] === 1) scanBandMask(band);
    return erasedFlags[band * columnCount + column] === 1;
  }

  /** Reports that the mask changed in `rects`. */
  function invalidateRects(rects) {
    for (const { top, bottom } of rects) {
      isBandStale.fill(1, top >> INDEX_TILE_SHIFT, Math.ceil(bottom / TILE_SIZE));
    }
  }

  function isPrepared() {
    return colorBoxesByBand.length === bandCount && !isBandStale.includes(1);
  }

  function prepareNextBand() {
    const nextBand = colorBoxesByBand.length;
    if (nextBand < bandCount) colorBoxesByBand.push(measureBand(nextBand));
    const staleBand = isBandStale.indexOf(1);
    if (staleBand >= 0) scanBandMask(staleBand);
  }

  return { width, getColorBox, hasErasedPixel, invalidateRects, isPrepared, prepareNextBand };
}

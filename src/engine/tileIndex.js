// Summarizes an image in square tiles, so that a magic tool can accept a whole tile without
// reading its pixels. A band is one row of tiles.

// 16 px tiles fit between the details of most photos and take about 2 ms to classify on Hermes.
export const INDEX_TILE_SHIFT = 4;
const TILE_SIZE = 1 << INDEX_TILE_SHIFT;

// A color box is the minimum and maximum of red, of green and of blue.
const BOX_LENGTH = 6;

/** Returns the color box of the pixels in `rect`, or null if one of them is transparent. */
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
  return [minRed, maxRed, minGreen, maxGreen, minBlue, maxBlue];
}

/** Creates the index of a masked image. It is valid at every stage of its preparation. */
export function createTileIndex({ width, height, mask, imagePixels, findMaskRunEnd }) {
  const columnCount = Math.ceil(width / TILE_SIZE);
  const bandCount = Math.ceil(height / TILE_SIZE);
  const colorBoxes = new Uint8Array(columnCount * bandCount * BOX_LENGTH);
  const hasColorBox = new Uint8Array(columnCount * bandCount);
  const hasErasedPixel = new Uint8Array(columnCount * bandCount);
  const isBandStale = new Uint8Array(bandCount).fill(1);
  let measuredBandCount = 0;

  function measureBand(band) {
    const top = band * TILE_SIZE;
    const bottom = Math.min(top + TILE_SIZE, height);
    for (let column = 0; column < columnCount; column++) {
      const left = column * TILE_SIZE;
      const right = Math.min(left + TILE_SIZE, width);
      const colorBox = measureColorBox(imagePixels, width, { left, top, right, bottom });
      if (!colorBox) continue;
      const tile = band * columnCount + column;
      colorBoxes.set(colorBox, tile * BOX_LENGTH);
      hasColorBox[tile] = 1;
    }
  }

  function scanBandMask(band) {
    const bandFlags = hasErasedPixel.subarray(band * columnCount, (band + 1) * columnCount).fill(0);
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

  /** Returns the squared distance from `color` to the farthest corner of the tile's color box. */
  function getMaxSquaredDistance(tile, color) {
    let squaredDistance = 0;
    for (let channel = 0; channel < 3; channel++) {
      const value = (color >> (8 * channel)) & 255;
      const below = value - colorBoxes[tile * BOX_LENGTH + 2 * channel];
      const above = colorBoxes[tile * BOX_LENGTH + 2 * channel + 1] - value;
      squaredDistance += below > above ? below * below : above * above;
    }
    return squaredDistance;
  }

  /**
   * Classifies the tiles of `band`. A tile is accepted if all its pixels are known to be visible
   * and within the tolerance of `color`. For each column, returns the x at which its run of equally
   * classified tiles ends, negated if they are not accepted.
   */
  function classifyBand(band, color, squaredTolerance) {
    const runEnds = new Int32Array(columnCount).fill(-width);
    if (band >= measuredBandCount) return runEnds;
    if (isBandStale[band]) scanBandMask(band);
    let runEnd = width;
    let wasAccepted = false;
    for (let column = columnCount - 1; column >= 0; column--) {
      const tile = band * columnCount + column;
      const isAccepted =
        hasColorBox[tile] === 1 &&
        hasErasedPixel[tile] === 0 &&
        getMaxSquaredDistance(tile, color) <= squaredTolerance;
      if (isAccepted !== wasAccepted) runEnd = Math.min((column + 1) * TILE_SIZE, width);
      runEnds[column] = isAccepted ? runEnd : -runEnd;
      wasAccepted = isAccepted;
    }
    return runEnds;
  }

  /** Reports that the mask changed in `rects`. */
  function invalidateRects(rects) {
    for (const { top, bottom } of rects) {
      isBandStale.fill(1, top >> INDEX_TILE_SHIFT, Math.ceil(bottom / TILE_SIZE));
    }
  }

  function isPrepared() {
    return measuredBandCount === bandCount && !isBandStale.includes(1);
  }

  function prepareNextBand() {
    if (measuredBandCount < bandCount) measureBand(measuredBandCount++);
    const staleBand = isBandStale.indexOf(1);
    if (staleBand >= 0) scanBandMask(staleBand);
  }

  return { classifyBand, invalidateRects, isPrepared, prepareNextBand };
}

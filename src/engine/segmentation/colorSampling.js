// Segmentation compares colors as (luma, red - green, blue - yellow), stored in a Float32Array.

export const CHANNEL_COUNT = 3;

// Shading changes luma within one object, so chroma differences get a larger weight.
const RED_GREEN_WEIGHT = 2;
const BLUE_YELLOW_WEIGHT = 1.6;
// Colors are divided by their luma plus this offset, which separates dark colors (Weber's law).
const LUMA_OFFSET = 300;

const MAX_SAMPLES_PER_SIDE = 3;

/**
 * Returns `sampleCell(left, top, index)`, which writes the mean color of the square of `cellSize`
 * pixels at (left, top) to entry `index` of `colors`. It returns false if no sample is opaque.
 */
export function createCellSampler({ width, height, data }, cellSize, colors) {
  // Little-endian RGBA: a pixel is negative if its alpha is at least 128.
  const pixels = new Int32Array(data.buffer, data.byteOffset, width * height);
  const stride = Math.ceil(cellSize / MAX_SAMPLES_PER_SIDE);
  const inset = ((cellSize - 1) % stride) >> 1;

  return function sampleCell(left, top, index) {
    const right = left + cellSize < width ? left + cellSize : width;
    const bottom = top + cellSize < height ? top + cellSize : height;
    let redBlueSum = 0;
    let greenSum = 0;
    let sampleCount = 0;
    for (let y = top + inset; y < bottom; y += stride) {
      const rowEnd = y * width + right;
      for (let offset = y * width + left + inset; offset < rowEnd; offset += stride) {
        const pixel = pixels[offset];
        if (pixel >= 0) continue;
        redBlueSum += pixel & 0xff00ff;
        greenSum += pixel & 0xff00;
        sampleCount++;
      }
    }
    if (sampleCount === 0) return false;
    const red = (redBlueSum & 0xffff) / sampleCount;
    const green = (greenSum >> 8) / sampleCount;
    const blue = (redBlueSum >> 16) / sampleCount;
    const luma = 0.3 * red + 0.55 * green + 0.15 * blue;
    const gain = (LUMA_OFFSET + 128) / (LUMA_OFFSET + luma);
    const colorOffset = index * CHANNEL_COUNT;
    colors[colorOffset] = gain * luma;
    colors[colorOffset + 1] = gain * RED_GREEN_WEIGHT * (red - green);
    colors[colorOffset + 2] = gain * BLUE_YELLOW_WEIGHT * (blue - (red + green) / 2);
    return true;
  };
}

export function getSquaredColorDistance(firstColors, firstIndex, secondColors, secondIndex) {
  const firstOffset = firstIndex * CHANNEL_COUNT;
  const secondOffset = secondIndex * CHANNEL_COUNT;
  const luma = firstColors[firstOffset] - secondColors[secondOffset];
  const redGreen = firstColors[firstOffset + 1] - secondColors[secondOffset + 1];
  const blueYellow = firstColors[firstOffset + 2] - secondColors[secondOffset + 2];
  return luma * luma + redGreen * redGreen + blueYellow * blueYellow;
}

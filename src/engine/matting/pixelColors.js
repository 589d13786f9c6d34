// Color arithmetic on the pixel words of getPixelWords, 0xAABBGGRR.

/** A pixel word below this has alpha 0. */
export const MIN_VISIBLE_PIXEL = 0x1000000;

/** Returns the luma of ITU-R BT.601, the one channel that JPEG always stores at full resolution. */
export function getLuma(red, green, blue) {
  return 0.299 * red + 0.587 * green + 0.114 * blue;
}

export function getSquaredDistance(first, second) {
  const red = (first & 255) - (second & 255);
  const green = ((first >> 8) & 255) - ((second >> 8) & 255);
  const blue = ((first >> 16) & 255) - ((second >> 16) & 255);
  return red * red + green * green + blue * blue;
}

/** Returns the position in [0, 1] of the blend of `start` and `end` that is nearest to `pixel`. */
export function getBlendFraction(pixel, start, end) {
  const startRed = start & 255;
  const startGreen = (start >> 8) & 255;
  const startBlue = (start >> 16) & 255;
  const red = (end & 255) - startRed;
  const green = ((end >> 8) & 255) - startGreen;
  const blue = ((end >> 16) & 255) - startBlue;
  const projection =
    red * ((pixel & 255) - startRed) +
    green * (((pixel >> 8) & 255) - startGreen) +
    blue * (((pixel >> 16) & 255) - startBlue);
  if (projection <= 0) return 0;
  const squaredLength = red * red + green * green + blue * blue;
  return projection < squaredLength ? projection / squaredLength : 1;
}

/** Returns the RGB word at `fraction` of the way from `start` to `end`. */
export function blendColors(start, end, fraction) {
  const remainder = 1 - fraction;
  const red = (start & 255) * remainder + (end & 255) * fraction + 0.5;
  const green = ((start >> 8) & 255) * remainder + ((end >> 8) & 255) * fraction + 0.5;
  const blue = ((start >> 16) & 255) * remainder + ((end >> 16) & 255) * fraction + 0.5;
  return red | (green << 8) | (blue << 16);
}

/** Returns the squared distance from `pixel` to the nearest blend of `start` and `end`. */
export function getSquaredBlendError(pixel, start, end) {
  return getSquaredDistance(pixel, blendColors(start, end, getBlendFraction(pixel, start, end)));
}

/**
 * Returns the RGB word of channels that may be fractional or outside [0, 255]. On Hermes, inline
 * comparisons are several times faster than a call to clamp.
 */
export function packColor(red, green, blue) {
  const redByte = red > 255 ? 255 : red > 0 ? red + 0.5 : 0;
  const greenByte = green > 255 ? 255 : green > 0 ? green + 0.5 : 0;
  const blueByte = blue > 255 ? 255 : blue > 0 ? blue + 0.5 : 0;
  return redByte | (greenByte << 8) | (blueByte << 16);
}

import {
  blendColors,
  getBlendFraction,
  getLuma,
  MIN_VISIBLE_PIXEL,
  packColor,
} from './pixelColors.js';
import { PURITY_WEIGHTS } from './rimStatistics.js';

// The variance of the background relative to the foreground's. It limits how far unmixing
// amplifies noise in nearly transparent pixels.
const BACKGROUND_VARIANCE = 0.3;

// A pixel's color may imply an alpha this much above its mask value before the color is believed
// instead. That is the case on the rim of a brush stroke that touches a refined edge.
const ALPHA_TOLERANCE = 0.12;

// The regional foreground color counts as this many opaque neighbors.
const REGION_WEIGHT = 2;

// A background with less chroma than this RGB distance from gray casts no visible spill.
const MIN_SPILL_CHROMA = 30;

/** Returns the mean of `regionColor` and the nearly opaque pixels in the 3×3 window at `index`. */
function getLocalForeground({ width, pixels, mask }, index, regionColor) {
  let red = REGION_WEIGHT * (regionColor & 255);
  let green = REGION_WEIGHT * ((regionColor >> 8) & 255);
  let blue = REGION_WEIGHT * (regionColor >> 16);
  let total = REGION_WEIGHT;
  const x = index % width;
  const lastCenter = index + width < mask.length ? index + width : index;
  for (let center = index < width ? index : index - width; center <= lastCenter; center += width) {
    const last = x < width - 1 ? center + 1 : center;
    for (let neighbor = x > 0 ? center - 1 : center; neighbor <= last; neighbor++) {
      const value = mask[neighbor];
      if (value < 128) continue;
      const pixel = pixels[neighbor];
      if (pixel < MIN_VISIBLE_PIXEL) continue;
      const weight = PURITY_WEIGHTS[value];
      red += weight * (pixel & 255);
      green += weight * ((pixel >> 8) & 255);
      blue += weight * ((pixel >> 16) & 255);
      total += weight;
    }
  }
  return packColor(red / total, green / total, blue / total);
}

/**
 * Solves color = alpha × F + (1 - alpha) × B for the F and B that are nearest to `foreground` and
 * `background`, and returns F.
 */
function unmixColor(color, maskAlpha, foreground, background) {
  const minAlpha = getBlendFraction(color, background, foreground) - ALPHA_TOLERANCE;
  const alpha = maskAlpha > minAlpha ? maskAlpha : minAlpha;
  const gain = alpha / (alpha * alpha + BACKGROUND_VARIANCE * (1 - alpha) * (1 - alpha));
  const expected = blendColors(background, foreground, alpha);
  return packColor(
    (foreground & 255) + gain * ((color & 255) - (expected & 255)),
    ((foreground >> 8) & 255) + gain * (((color >> 8) & 255) - ((expected >> 8) & 255)),
    (foreground >> 16) + gain * ((color >> 16) - (expected >> 16)),
  );
}

/**
 * Removes the hue of `background` from `color`, down to gray or to its amount in `foreground`.
 * JPEG spreads chroma farther than luma, so unmixing alone leaves a tint.
 */
function suppressSpill(color, foreground, background) {
  const gray = ((background & 255) + ((background >> 8) & 255) + (background >> 16)) / 3;
  const red = (background & 255) - gray;
  const green = ((background >> 8) & 255) - gray;
  const blue = (background >> 16) - gray;
  const amount = red * (color & 255) + green * ((color >> 8) & 255) + blue * (color >> 16);
  const foregroundAmount =
    red * (foreground & 255) + green * ((foreground >> 8) & 255) + blue * (foreground >> 16);
  const excess = foregroundAmount > 0 ? amount - foregroundAmount : amount;
  if (excess <= 0) return color;
  const spill =
    excess / (red * red + green * green + blue * blue + MIN_SPILL_CHROMA * MIN_SPILL_CHROMA);
  const luma = getLuma(red, green, blue);
  return packColor(
    (color & 255) - spill * (red - luma),
    ((color >> 8) & 255) - spill * (green - luma),
    (color >> 16) - spill * (blue - luma),
  );
}

/**
 * Returns the RGB word of a partly kept pixel without its background. `region` serves as blur
 * fusion's wide blur, and a 3×3 window as its narrow one.
 */
export function estimateForeground(scene, index, region) {
  const color = scene.pixels[index] & 0xffffff;
  if (region === null) return color;
  const foreground = getLocalForeground(scene, index, region.foreground);
  const unmixed = unmixColor(color, scene.mask[index] / 255, foreground, region.background);
  const result = suppressSpill(unmixed, region.foreground, region.background);
  return region.edgeMatch === 1 ? result : blendColors(color, result, region.edgeMatch);
}

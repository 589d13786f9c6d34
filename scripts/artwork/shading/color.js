// A color is [red, green, blue] in linear light, where 1 is display white.

import { clamp } from '../../../src/utils/clamp.js';
import { lerp } from './math.js';

function decodeSrgb(value) {
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

export function encodeSrgb(value) {
  return value <= 0.0031308 ? value * 12.92 : 1.055 * value ** (1 / 2.4) - 0.055;
}

/** Converts an sRGB '#RRGGBB' string. */
export function parseColor(hex) {
  return Array.from(Buffer.from(hex.slice(1), 'hex'), (byte) => decodeSrgb(byte / 255));
}

export function scaleColor(color, factor) {
  return [color[0] * factor, color[1] * factor, color[2] * factor];
}

export function addLight(color, light, intensity) {
  return [
    color[0] + light[0] * intensity,
    color[1] + light[1] * intensity,
    color[2] + light[2] * intensity,
  ];
}

export function mixColors(start, end, fraction) {
  return [
    lerp(start[0], end[0], fraction),
    lerp(start[1], end[1], fraction),
    lerp(start[2], end[2], fraction),
  ];
}

/** Maps unbounded light to 0–1 with a soft shoulder, so highlights have no clipping edge. */
export function compressHighlights(color) {
  const knee = 0.7;
  return color.map((value) =>
    value < knee ? value : knee + (1 - knee) * Math.tanh((value - knee) / (1 - knee)),
  );
}

/**
 * Returns a function from a position in 0–1 to a color. The evenly spaced `hexColors` are the
 * control points of a quadratic B-spline, because linear segments show a Mach band at each stop.
 */
export function createGradient(hexColors) {
  const colors = hexColors.map(parseColor);
  const lastIndex = colors.length - 1;
  const getStop = (index) => colors[clamp(index, 0, lastIndex)];

  return (position) => {
    const index = Math.round(position * lastIndex);
    const fraction = position * lastIndex - index + 0.5;
    return mixColors(
      mixColors(getStop(index - 1), getStop(index), (1 + fraction) / 2),
      mixColors(getStop(index), getStop(index + 1), fraction / 2),
      fraction,
    );
  };
}

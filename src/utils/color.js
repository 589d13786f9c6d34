// Conversions between '#RRGGBB' and HSV `{ hue: 0..360, saturation: 0..1, value: 0..1 }`.

import { clamp } from './clamp.js';

/** Accepts 3 or 6 hex digits, an optional '#' and whitespace. Returns '#RRGGBB' or null. */
export function parseHexColor(text) {
  const match = /^#?([0-9A-F]{3}|[0-9A-F]{6})$/.exec(text.replace(/\s/g, '').toUpperCase());
  if (!match) return null;
  const digits = match[1];
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
}

/** Returns true if `text` has fewer than 6 hex digits and more typing can complete it. */
export function isHexColorPrefix(text) {
  return /^#?[0-9A-F]{0,5}$/i.test(text.replace(/\s/g, ''));
}

export function convertHsvToHex({ hue, saturation, value }) {
  function formatChannel(sectorOffset) {
    const sector = (sectorOffset + hue / 60) % 6;
    const level = value * (1 - saturation * clamp(Math.min(sector, 4 - sector), 0, 1));
    return Math.round(level * 255)
      .toString(16)
      .padStart(2, '0');
  }
  return `#${formatChannel(5)}${formatChannel(3)}${formatChannel(1)}`.toUpperCase();
}

export function convertHexToHsv(hex) {
  const [red, green, blue] = [1, 3, 5].map((start) => parseInt(hex.slice(start, start + 2), 16));
  const max = Math.max(red, green, blue);
  const chroma = max - Math.min(red, green, blue);
  if (chroma === 0) return { hue: 0, saturation: 0, value: max / 255 };

  let sector = 4 + (red - green) / chroma;
  if (max === red) sector = (6 + (green - blue) / chroma) % 6;
  else if (max === green) sector = 2 + (blue - red) / chroma;
  return { hue: sector * 60, saturation: chroma / max, value: max / 255 };
}

// Home's illustration: the pear, inside a lasso, lifted out of a photo that shows a checkerboard
// where the pear was.

import { rasterizeSvg } from '../rasterizeSvg.js';

const WIDTH_POINTS = 220;
const HEIGHT_POINTS = 180;
const PIXELS_PER_POINT = 3;

export const EMPTY_STATE_PALETTES = {
  light: {
    card: '#FFFFFF',
    cardBorder: '#D0D0D0',
    sky: '#F4F4F4',
    farHill: '#E9E9E9',
    nearHill: '#E0E0E0',
    lightCell: '#FFFFFF',
    darkCell: '#D0D0D0',
    lassoFill: '#FFF4C2',
    lassoStroke: '#7A5B00',
  },
  dark: {
    card: '#2B2B2B',
    cardBorder: '#4E4E4E',
    sky: '#171717',
    farHill: '#202020',
    nearHill: '#262626',
    lightCell: '#5A5A5A',
    darkCell: '#333333',
    lassoFill: '#3A2E0A',
    lassoStroke: '#F2C31B',
  },
};

function drawPhoto(palette) {
  return `
    <clipPath id="photo-clip"><rect x="6" y="6" width="100" height="120" rx="7"/></clipPath>
    <pattern id="checkerboard" width="16" height="16" patternUnits="userSpaceOnUse">
      <rect width="16" height="16" fill="${palette.lightCell}"/>
      <path d="M0 0H8V16H16V8H0Z" fill="${palette.darkCell}"/>
    </pattern>
    <rect width="112" height="132" rx="12" fill="${palette.card}" stroke="${palette.cardBorder}"/>
    <g clip-path="url(#photo-clip)">
      <rect width="112" height="132" fill="${palette.sky}"/>
      <circle cx="26" cy="27" r="9" fill="${palette.nearHill}"/>
      <path d="M0 78C22 58 40 66 60 76S96 70 112 60V132H0Z" fill="${palette.farHill}"/>
      <path d="M0 102C30 88 70 92 112 104V132H0Z" fill="${palette.nearHill}"/>
    </g>
    <use href="#body" transform="translate(6 22)" fill="url(#checkerboard)"
      stroke="${palette.cardBorder}"/>`;
}

function drawCutout(palette) {
  return `
    <path d="M52 -7C70 -9 81 2 80 17C79 33 89 46 89 65C89 88 71 103 48 103S7 88 7 65
      C7 47 20 39 24 23C28 6 36 -5 52 -7Z" fill="${palette.lassoFill}"
      stroke="${palette.lassoStroke}" stroke-width="1.4" stroke-linecap="round"
      stroke-dasharray="3.5 4.5"/>
    <circle cx="52" cy="-7" r="3.4" fill="${palette.card}" stroke="${palette.lassoStroke}"
      stroke-width="1.4"/>
    <use href="#stem"/>
    <use href="#leaf"/>
    <use href="#body" fill="#E3B010"/>
    <ellipse cx="34" cy="50" rx="37" ry="39" fill="#F2C31B" clip-path="url(#body-clip)"/>
    <path d="M26 66C26 60 28 55 32 50.5" fill="none" stroke="#FFF4C2" stroke-width="3"
      stroke-linecap="round"/>`;
}

/** The illustration references the `body`, `stem` and `leaf` elements of `markSvg`. */
export function renderEmptyState(markSvg, palette) {
  return rasterizeSvg({
    width: WIDTH_POINTS * PIXELS_PER_POINT,
    height: HEIGHT_POINTS * PIXELS_PER_POINT,
    viewBox: [0, 0, WIDTH_POINTS, HEIGHT_POINTS],
    markup: `
      <defs>${markSvg}</defs>
      <g transform="translate(20 36) rotate(-7 56 66)">${drawPhoto(palette)}</g>
      <g transform="translate(113 20) scale(1.08) rotate(12 48 56)">${drawCutout(palette)}</g>`,
  });
}

// The icons that derive from assets/mark.svg.

import { rasterizeSvg } from '../rasterizeSvg.js';

const MARK_SIDE = 96;

// Android's safe zone is a circle of 66/108 of the side, and no point of the mark is further than
// 50/96 of the mark's side from its center.
const ADAPTIVE_MARK_SCALE = 0.5;

// Android tints a themed icon by alpha alone, so the cells must differ in opacity.
const MONOCHROME_STYLE = `
  #skin, #leaf, #light-cells, #dark-cells { fill: #FFFFFF }
  #stem { stroke: #FFFFFF }
  #light-cells { opacity: 0.2 }
  #dark-cells { opacity: 0.55 }`;

export const ICONS = {
  mark: { side: 144, markScale: 1 },
  icon: { side: 1024, markScale: 0.75, backgroundColor: '#1E1E1E' },
  'adaptive-icon': { side: 1024, markScale: ADAPTIVE_MARK_SCALE },
  'adaptive-icon-monochrome': {
    side: 1024,
    markScale: ADAPTIVE_MARK_SCALE,
    style: MONOCHROME_STYLE,
  },
  'splash-icon': { side: 1024, markScale: 0.9375 },
};

/** Centers `markSvg` on a square. `markScale` is the mark's side as a fraction of `side`. */
export function renderIcon(markSvg, { side, markScale, backgroundColor, style = '' }) {
  const viewSide = MARK_SIDE / markScale;
  const origin = (MARK_SIDE - viewSide) / 2;
  const image = rasterizeSvg({
    width: side,
    height: side,
    viewBox: [origin, origin, viewSide, viewSide],
    markup: `<style>${style}</style>${markSvg}`,
  });
  return backgroundColor ? image.flatten({ background: backgroundColor }) : image;
}

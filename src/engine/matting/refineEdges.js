import { clamp } from '../../utils/clamp.js';
import { BYTES_PER_PIXEL } from '../bitmap.js';
import { expandRect, getFullRect, intersectRects } from '../rect.js';
import { getMeanColor } from './getMeanColor.js';

/** Writes soft alpha into `mask` along the boundary of the selection. Returns the changed rects. */
export function* refineEdges({ image, mask, previousMask, bounds }) {
  const rect = intersectRects(expandRect(bounds, 1), expandRect(getFullRect(image), -1));
  const hardMask = mask.slice();
  for (let y = rect.top; y < rect.bottom; y++) {
    refineRow({ image, mask, hardMask, previousMask, rect, y });
    if (y % 16 === 0) yield;
  }
  return [rect];
}

function refineRow({ image, mask, hardMask, previousMask, rect, y }) {
  const isSelected = (index) => hardMask[index] !== previousMask[index];
  for (let x = rect.left; x < rect.right; x++) {
    const index = y * image.width + x;
    if (hardMask[index] === 0) continue;
    if (![1, -1, image.width, -image.width].some((step) => isSelected(index + step))) continue;
    const window = { image, mask: hardMask, x, y, radius: 4 };
    const foreground = getMeanColor({ ...window, maskValue: 255 });
    const background = getMeanColor({ ...window, maskValue: 0 });
    if (!foreground || !background) continue;
    let projection = 0;
    let contrast = 0;
    for (let channel = 0; channel < 3; channel++) {
      const span = foreground[channel] - background[channel];
      projection += span * (image.data[index * BYTES_PER_PIXEL + channel] - background[channel]);
      contrast += span * span;
    }
    if (contrast > 0)
      mask[index] = clamp(Math.round((255 * projection) / contrast), 0, mask[index]);
  }
}

import { BYTES_PER_PIXEL } from '../bitmap.js';
import { expandRect, getFullRect, intersectRects } from '../rect.js';

/** Returns the mean RGB of the pixels near (x, y) whose mask equals `maskValue`, or null. */
export function getMeanColor({ image, mask, x, y, radius, maskValue }) {
  const pixelRect = { left: x, top: y, right: x + 1, bottom: y + 1 };
  const rect = intersectRects(expandRect(pixelRect, radius), getFullRect(image));
  const sum = [0, 0, 0];
  let count = 0;
  for (let row = rect.top; row < rect.bottom; row++) {
    for (let column = rect.left; column < rect.right; column++) {
      const index = row * image.width + column;
      const offset = index * BYTES_PER_PIXEL;
      if (mask[index] !== maskValue || image.data[offset + 3] === 0) continue;
      for (let channel = 0; channel < 3; channel++) sum[channel] += image.data[offset + channel];
      count++;
    }
  }
  return count === 0 ? null : sum.map((value) => value / count);
}

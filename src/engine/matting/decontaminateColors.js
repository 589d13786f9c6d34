import { BYTES_PER_PIXEL } from '../bitmap.js';
import { expandRect, getFullRect, intersectRects } from '../rect.js';
import { getMeanColor } from './getMeanColor.js';

const SAMPLE_RADIUS = 2;

/** Gives partly kept pixels the color of the kept pixels beside them. Returns the changed rects. */
export function* decontaminateColors({ image, mask, subject, rects }) {
  const affectedRects = rects.map((rect) =>
    intersectRects(expandRect(rect, SAMPLE_RADIUS), getFullRect(image)),
  );
  for (const rect of affectedRects) {
    decontaminateRect({ image, mask, subject, rect });
    yield;
  }
  return affectedRects;
}

function decontaminateRect({ image, mask, subject, rect }) {
  for (let y = rect.top; y < rect.bottom; y++) {
    for (let x = rect.left; x < rect.right; x++) {
      const index = y * image.width + x;
      const offset = index * BYTES_PER_PIXEL;
      if (mask[index] === 255 || subject.data[offset + 3] === 0) continue;
      const color = getMeanColor({ image, mask, x, y, radius: SAMPLE_RADIUS, maskValue: 255 });
      subject.data.set(color ?? image.data.subarray(offset, offset + 3), offset);
    }
  }
}

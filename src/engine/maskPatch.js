// A patch is the difference between two masks over a list of spans `{ start, end }`, as a sequence
// of runs. A run starts with one byte: its kind in the high 2 bits and its length in the low 6. A
// length of 0 means that a 16-bit length follows. No run crosses the end of a span.

import { createRunFinder } from './maskWords.js';

const UNCHANGED = 0x00;
const ERASED = 0x40;
const RESTORED = 0x80;
// Followed by the old value XOR the new value of each pixel.
const LITERAL = 0xc0;

const KIND_BITS = 0xc0;
const MAX_SHORT_LENGTH = 0x3f;

// A literal run of one pixel.
const MAX_BYTES_PER_PIXEL = 2;

/** Returns the patch from `oldMask` to `newMask` over the disjoint `spans`. */
export function createPatch({ oldMask, newMask, spans }) {
  const findOldRunEnd = createRunFinder(oldMask);
  const findNewRunEnd = createRunFinder(newMask);
  const pixelCount = spans.reduce((count, { start, end }) => count + end - start, 0);
  const bytes = new Uint8Array(MAX_BYTES_PER_PIXEL * pixelCount);
  let byteCount = 0;

  function writeRun(kind, length) {
    if (length <= MAX_SHORT_LENGTH) {
      bytes[byteCount++] = kind + length;
    } else {
      bytes[byteCount++] = kind;
      bytes[byteCount++] = length >> 8;
      bytes[byteCount++] = length & 255;
    }
  }

  /** Writes the pixels from `start` on that are partly kept in either mask. Returns their end. */
  function writeLiteralRun(start, spanEnd) {
    const headerIndex = byteCount++;
    const end = Math.min(start + MAX_SHORT_LENGTH, spanEnd);
    let changedBits = 0;
    let index = start;
    for (; index < end; index++) {
      const oldValue = oldMask[index];
      const newValue = newMask[index];
      if ((oldValue === 0 || oldValue === 255) && (newValue === 0 || newValue === 255)) break;
      bytes[byteCount++] = oldValue ^ newValue;
      changedBits |= oldValue ^ newValue;
    }
    bytes[headerIndex] = (changedBits === 0 ? UNCHANGED : LITERAL) + index - start;
    if (changedBits === 0) byteCount = headerIndex + 1;
    return index;
  }

  function writeSpan({ start, end }) {
    let oldRunEnd = start;
    let newRunEnd = start;
    let index = start;
    while (index < end) {
      const oldValue = oldMask[index];
      const newValue = newMask[index];
      if ((oldValue > 0 && oldValue < 255) || (newValue > 0 && newValue < 255)) {
        index = writeLiteralRun(index, end);
        continue;
      }
      if (index >= oldRunEnd) oldRunEnd = findOldRunEnd(index, end);
      if (index >= newRunEnd) newRunEnd = findNewRunEnd(index, end);
      const runEnd = oldRunEnd < newRunEnd ? oldRunEnd : newRunEnd;
      const changeKind = newValue === 0 ? ERASED : RESTORED;
      writeRun(oldValue === newValue ? UNCHANGED : changeKind, runEnd - index);
      index = runEnd;
    }
  }

  spans.forEach(writeSpan);
  return bytes.slice(0, byteCount);
}

/** Changes `mask` from the old state of `patch` to its new state, or back if `isReversed`. */
export function applyPatch(mask, patch, spans, isReversed) {
  const zeroingKind = isReversed ? RESTORED : ERASED;
  let offset = 0;
  for (const { start, end } of spans) {
    let index = start;
    while (index < end) {
      const header = patch[offset++];
      const kind = header & KIND_BITS;
      const runEnd = index + (header - kind || patch[offset++] * 256 + patch[offset++]);
      if (kind === LITERAL) {
        for (; index < runEnd; index++) mask[index] ^= patch[offset++];
      } else if (kind !== UNCHANGED) {
        mask.fill(kind === zeroingKind ? 0 : 255, index, runEnd);
      }
      index = runEnd;
    }
  }
}

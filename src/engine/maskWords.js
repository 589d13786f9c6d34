// A mask has one byte per pixel: 0 is erased and 255 is kept. Scans read four bytes at a time,
// because an interpreter pays per array access and not per byte.

/** Allocates a mask of zeros whose buffer is padded to whole 32-bit words. */
export function allocateMask(pixelCount) {
  return new Uint8Array(new ArrayBuffer(Math.ceil(pixelCount / 4) * 4), 0, pixelCount);
}

/** Returns a view of the whole words in the buffer of `mask`, which must start at offset 0. */
export function getMaskWords(mask) {
  return new Uint32Array(mask.buffer, 0, mask.buffer.byteLength >> 2);
}

/**
 * Returns `findRunEnd(start, end)`: the first index in (start, end) whose value differs from
 * `mask[start]`, or `end`.
 */
export function createRunFinder(mask) {
  const words = getMaskWords(mask);
  return function findRunEnd(start, end) {
    const value = mask[start];
    let index = start + 1;
    for (; (index & 3) !== 0; index++) {
      if (index === end || mask[index] !== value) return index;
    }
    const runWord = value * 0x01010101;
    const wordEnd = end >> 2;
    let wordIndex = index >> 2;
    // Unrolling makes a long run about 20% faster on Hermes.
    while (
      wordIndex + 3 < wordEnd &&
      words[wordIndex] === runWord &&
      words[wordIndex + 1] === runWord &&
      words[wordIndex + 2] === runWord &&
      words[wordIndex + 3] === runWord
    ) {
      wordIndex += 4;
    }
    while (wordIndex < wordEnd && words[wordIndex] === runWord) wordIndex++;
    index = wordIndex << 2;
    while (index < end && mask[index] === value) index++;
    return index;
  };
}

import { clearTransparentPixels, createBitmap, getPixelWords, scalePixelAlpha } from './bitmap.js';
import { allocateMask, createRunFinder } from './maskWords.js';
import { getFullRect } from './rect.js';

// A block is 32 consecutive pixels. Smaller blocks take longer to skip, larger ones to search.
const BLOCK_SHIFT = 5;

/**
 * Holds a working image, its mask and their product, the subject. `initialMask` is copied and
 * defaults to all 255. Transparent pixels of `image` are set to 0,0,0,0 in place, so a pixel word
 * of the image or the subject is 0 exactly if it is invisible. Spans are [start, end) in pixel
 * indices.
 */
export function createMaskedImage(image, initialMask) {
  const { width, height } = image;
  const pixelCount = width * height;
  if (initialMask && initialMask.length !== pixelCount) {
    throw new RangeError(
      `mask.length=${initialMask.length} does not match width=${width}, height=${height}`,
    );
  }
  const mask = allocateMask(pixelCount);
  const subject = createBitmap(width, height);
  const imagePixels = getPixelWords(image);
  const subjectPixels = getPixelWords(subject);
  const findMaskRunEnd = createRunFinder(mask);
  // 0 only for a block without a partly kept pixel. A search clears outdated flags.
  const partialBlocks = new Uint8Array((pixelCount >> BLOCK_SHIFT) + 1);

  function eraseSpan(start, end) {
    mask.fill(0, start, end);
    subjectPixels.fill(0, start, end);
  }

  function restoreSpan(start, end) {
    mask.fill(255, start, end);
    subjectPixels.set(imagePixels.subarray(start, end), start);
  }

  function setMaskValue(index, value) {
    mask[index] = value;
    partialBlocks[index >> BLOCK_SHIFT] = 1;
    subjectPixels[index] = scalePixelAlpha(imagePixels[index], value);
  }

  function composeSpan(start, end) {
    subjectPixels.set(imagePixels.subarray(start, end), start);
    let index = start;
    while (index < end) {
      const value = mask[index];
      if (value > 0 && value < 255) {
        setMaskValue(index, value);
        index++;
      } else {
        const runEnd = findMaskRunEnd(index, end);
        if (value === 0) subjectPixels.fill(0, index, runEnd);
        index = runEnd;
      }
    }
  }

  /** Recomputes the subject in `rect` after a direct write to `mask`. */
  function composeRect({ left, top, right, bottom }) {
    for (let y = top; y < bottom; y++) composeSpan(y * width + left, y * width + right);
  }

  function searchBlock(block, start, end, visitPixel) {
    const blockEnd = Math.min((block + 1) << BLOCK_SHIFT, pixelCount);
    let index = block << BLOCK_SHIFT;
    partialBlocks[block] = 0;
    while (index < blockEnd) {
      const value = mask[index];
      if (value > 0 && value < 255) {
        partialBlocks[block] = 1;
        if (index >= start && index < end) visitPixel(index);
        index++;
      } else {
        index = findMaskRunEnd(index, blockEnd);
      }
    }
  }

  /** Calls `visitPixel(index)` for each partly kept pixel of `rect`, which must be composed. */
  function visitPartialPixels({ left, top, right, bottom }, visitPixel) {
    for (let y = top; y < bottom; y++) {
      const start = y * width + left;
      const end = y * width + right;
      const lastBlock = (end - 1) >> BLOCK_SHIFT;
      for (let block = start >> BLOCK_SHIFT; block <= lastBlock; block++) {
        if (partialBlocks[block] === 1) searchBlock(block, start, end, visitPixel);
      }
    }
  }

  function isFullyKept() {
    return mask[0] === 255 && findMaskRunEnd(0, pixelCount) === pixelCount;
  }

  clearTransparentPixels(imagePixels, 0, pixelCount);
  if (initialMask) {
    mask.set(initialMask);
    composeRect(getFullRect(image));
  } else {
    restoreSpan(0, pixelCount);
  }

  return {
    width,
    height,
    image,
    mask,
    subject,
    imagePixels,
    subjectPixels,
    findMaskRunEnd,
    eraseSpan,
    restoreSpan,
    setMaskValue,
    composeRect,
    visitPartialPixels,
    isFullyKept,
  };
}

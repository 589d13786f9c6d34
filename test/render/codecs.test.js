import sharp from 'sharp';
import { decodeBitmap, decodeMask, encodeBitmap, encodeMask } from '../../src/render/codecs.js';
import { ErrorCode } from '../../src/utils/AppError.js';
import { drawBitmap } from '../support/bitmaps.js';
import { decodeFile } from '../support/decodeFile.js';

const translucentBitmap = drawBitmap(256, 256, (x, y) => [x, 255 - x, (x * 7) % 256, y]);
const gradientMask = Uint8Array.from({ length: 13 * 20 }, (_, index) => index % 256);
const maskSize = { width: 13, height: 20 };

test('encodeBitmap preserves every straight RGBA value', async () => {
  const decoded = await decodeFile(encodeBitmap(translucentBitmap));

  expect(Buffer.compare(decoded.data, translucentBitmap.data)).toBe(0);
});

test('encodeMask writes an 8-bit single-channel PNG', async () => {
  const metadata = await sharp(Buffer.from(encodeMask(gradientMask, maskSize))).metadata();

  expect(metadata).toMatchObject({ format: 'png', channels: 1, depth: 'uchar', ...maskSize });
});

test('decodeMask returns the encoded mask', () => {
  expect(decodeMask(encodeMask(gradientMask, maskSize))).toEqual(gradientMask);
});

test('decodeBitmap rejects bytes that are not an image', () => {
  expect(() => decodeBitmap(Uint8Array.of(1, 2, 3))).toThrow(
    expect.objectContaining({ code: ErrorCode.UNREADABLE_IMAGE }),
  );
});

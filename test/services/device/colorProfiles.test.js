import { Skia } from '@shopify/react-native-skia';
import { decodeBitmap, decodeImage, encodeBitmap, readBitmap } from '../../../src/render/codecs.js';
import { drawBitmap } from '../../support/bitmaps.js';
import { drawPhoto, importBytes } from './devicePhotos.js';

// The height is not a multiple of the conversion's strip height.
const [WIDTH, HEIGHT] = [40, 61];
// The error of storing sRGB colors as 8-bit Display P3 values and converting them back.
const ROUNDING_TOLERANCE = 3;

const getSrgbColor = (x, y) => [230, 60 + y * 2, 60 + x];
const srgbBitmap = drawBitmap(WIDTH, HEIGHT, getSrgbColor);

function getMaxError(bitmap) {
  return Math.max(...srgbBitmap.data.map((value, index) => Math.abs(value - bitmap.data[index])));
}

describe('an imported Display P3 photo', () => {
  let bytes;

  beforeEach(async () => {
    const photo = drawPhoto(WIDTH, HEIGHT, getSrgbColor).withIccProfile('p3');
    bytes = await importBytes(await photo.png().toBuffer());
  });

  test('has unconverted values when Skia reads it directly', () => {
    const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes));

    expect(getMaxError(readBitmap(image))).toBeGreaterThan(15);
  });

  test('is converted to sRGB by decodeBitmap', () => {
    expect(getMaxError(decodeBitmap(bytes))).toBeLessThanOrEqual(ROUNDING_TOLERANCE);
  });

  test('is converted to sRGB by decodeImage', () => {
    expect(getMaxError(readBitmap(decodeImage(bytes)))).toBeLessThanOrEqual(ROUNDING_TOLERANCE);
  });
});

test('an imported photo without a profile keeps its exact values', async () => {
  const bytes = await importBytes(await drawPhoto(WIDTH, HEIGHT, getSrgbColor).png().toBuffer());

  expect(getMaxError(decodeBitmap(bytes))).toBe(0);
});

test('a PNG that the app encoded keeps its exact values', () => {
  expect(getMaxError(decodeBitmap(encodeBitmap(srgbBitmap)))).toBe(0);
});

import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import titles from '../../src/i18n/locales/en.bundled.json';

const BACKGROUND_DIRECTORY = path.resolve('assets/backgrounds');
const MAX_TOTAL_BYTES = 4_000_000;

const filePaths = readdirSync(BACKGROUND_DIRECTORY)
  .filter((fileName) => !fileName.startsWith('.'))
  .map((fileName) => path.join(BACKGROUND_DIRECTORY, fileName));

// jest-expo resolves every image to the number 1. These mocks resolve each one to its path.
filePaths.forEach((filePath) => jest.doMock(filePath, () => filePath));
const { BUNDLED_BACKGROUNDS } = require('../../src/constants/bundledBackgrounds.js');

test('the manifest lists at least 12 backgrounds', () => {
  expect(BUNDLED_BACKGROUNDS.length).toBeGreaterThanOrEqual(12);
});

test('the manifest references each image file exactly once', () => {
  const referencedPaths = BUNDLED_BACKGROUNDS.flatMap((background) => [
    background.assetModule,
    background.thumbAssetModule,
  ]);

  expect(referencedPaths.toSorted()).toEqual(filePaths.toSorted());
});

test('the image files total at most 4,000,000 bytes', () => {
  const totalBytes = filePaths.reduce((sum, filePath) => sum + statSync(filePath).size, 0);

  expect(totalBytes).toBeLessThanOrEqual(MAX_TOTAL_BYTES);
});

test('the file names are unique as Android resource names', () => {
  const resourceNames = filePaths.map((filePath) =>
    path.parse(filePath).name.toLowerCase().replace(/\W/g, ''),
  );

  expect(new Set(resourceNames).size).toBe(filePaths.length);
});

describe.each(BUNDLED_BACKGROUNDS)('$id', ({ id, title, assetModule, thumbAssetModule }) => {
  test('title is the i18n key of the id', () => {
    expect(title).toBe(`bundled.${id}`);
  });

  test('the English title has 1 to 10 characters', () => {
    expect(titles[id]).toMatch(/^.{1,10}$/);
  });

  describe.each([
    { field: 'assetModule', filePath: assetModule, side: 2048 },
    { field: 'thumbAssetModule', filePath: thumbAssetModule, side: 240 },
  ])('$field', ({ filePath, side }) => {
    test(`is a ${side} px square JPEG`, async () => {
      const metadata = await sharp(filePath).metadata();

      expect(metadata).toMatchObject({ format: 'jpeg', width: side, height: side });
    });

    test('has no metadata or color profile', async () => {
      const { exif, icc, iptc, xmp } = await sharp(filePath).metadata();

      expect({ exif, icc, iptc, xmp }).toEqual({});
    });
  });
});

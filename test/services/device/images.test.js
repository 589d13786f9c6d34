import sharp from 'sharp';
import iconModule from '../../../assets/icon.png';
import { decodeBitmap } from '../../../src/render/codecs.js';
import { deviceServices } from '../../../src/services/device/index.js';
import { ErrorCode } from '../../../src/utils/AppError.js';
import { getPixel } from '../../support/bitmaps.js';
import { fakeDevice } from '../../support/nativeModules/fakeDevice.js';
import { drawPhoto, importBytes, MAX_SIDE } from './devicePhotos.js';

const { normalizeImage, readBundledAsset } = deviceServices.images;
const RED = [255, 0, 0, 255];
const BLUE = [0, 0, 255, 255];
const TRANSPARENT = [0, 0, 0, 0];

function encodeRedPhoto(width, height, format = 'png') {
  return drawPhoto(width, height, () => RED)
    .toFormat(format)
    .toBuffer();
}

function listRetainedResources() {
  const { files, imageCacheUris, unreleasedObjects } = fakeDevice;
  return [...files.keys(), ...imageCacheUris, ...unreleasedObjects];
}

test.each([
  { size: [1, 1], expectedSize: [1, 1] },
  { size: [40, 30], expectedSize: [40, 30] },
  { size: [640, 480], expectedSize: [64, 48] },
  { size: [2, 800], expectedSize: [1, 64] },
])('a $size photo is imported at $expectedSize', async ({ size, expectedSize }) => {
  const { width, height } = decodeBitmap(await importBytes(await encodeRedPhoto(...size)));

  expect([width, height]).toEqual(expectedSize);
});

test('a large photo is never decoded at full size', async () => {
  await importBytes(await encodeRedPhoto(640, 480, 'jpeg'));

  expect(fakeDevice.decodedSizes).toEqual([{ width: 64, height: 48 }]);
});

test('a GIF is imported as a scaled still image', async () => {
  const bitmap = decodeBitmap(await importBytes(await encodeRedPhoto(128, 96, 'gif')));

  expect([bitmap.width, bitmap.height, getPixel(bitmap, 0, 0)]).toEqual([64, 48, RED]);
});

test('the EXIF orientation is applied', async () => {
  const photo = drawPhoto(2, 1, (x) => (x === 0 ? RED : BLUE)).withMetadata({ orientation: 6 });

  const bitmap = decodeBitmap(await importBytes(await photo.png().toBuffer()));

  expect([bitmap.width, getPixel(bitmap, 0, 0), getPixel(bitmap, 0, 1)]).toEqual([1, RED, BLUE]);
});

test('transparency is kept', async () => {
  const photo = drawPhoto(2, 1, (x) => (x === 0 ? RED : TRANSPARENT));

  const bitmap = decodeBitmap(await importBytes(await photo.png().toBuffer()));

  expect([...bitmap.data]).toEqual([...RED, ...TRANSPARENT]);
});

test('EXIF data is removed', async () => {
  const photo = drawPhoto(8, 8, () => RED).withExif({ IFD3: { GPSLatitude: '51/1 30/1 0/1' } });

  const bytes = await importBytes(await photo.jpeg().toBuffer());

  expect(await sharp(Buffer.from(bytes)).metadata()).not.toHaveProperty('exif');
});

test('an import leaves no cached file and no native object', async () => {
  await importBytes(await encodeRedPhoto(128, 96));

  expect(listRetainedResources()).toEqual([]);
});

test.each([
  ['an empty file', Buffer.alloc(0)],
  ['a text file', Buffer.from('not an image')],
])('%s throws UNREADABLE_IMAGE and leaves nothing behind', async (_, bytes) => {
  await expect(importBytes(bytes)).rejects.toMatchObject({ code: ErrorCode.UNREADABLE_IMAGE });
  expect(listRetainedResources()).toEqual([]);
});

test('a photo reported as 200 megapixels is decoded', async () => {
  await importBytes(await encodeRedPhoto(4, 3), { width: 16384, height: 12288 });

  expect(fakeDevice.decodedSizes).toHaveLength(1);
});

test('a photo over the size limit throws IMAGE_TOO_LARGE without being decoded', async () => {
  const result = importBytes(await encodeRedPhoto(4, 3), { width: 20000, height: 15000 });

  await expect(result).rejects.toMatchObject({ code: ErrorCode.IMAGE_TOO_LARGE });
  expect(fakeDevice.decodedSizes).toEqual([]);
});

test('a PNG that does not fit on the disk throws STORAGE_FULL', async () => {
  fakeDevice.nextPick = { bytes: await encodeRedPhoto(4, 3), width: 4, height: 3 };
  const asset = await deviceServices.picker.pickImage('gallery');
  fakeDevice.availableDiskSpace = 60;

  await expect(normalizeImage(asset, MAX_SIDE)).rejects.toMatchObject({
    code: ErrorCode.STORAGE_FULL,
  });
});

test('a picked file outside the cache directory is not deleted', async () => {
  const uri = 'content://media/external/images/1';
  fakeDevice.files.set(uri, await encodeRedPhoto(4, 3));

  await normalizeImage({ uri, width: 0, height: 0 }, MAX_SIDE);

  expect([...fakeDevice.files.keys()]).toEqual([uri]);
});

test('readBundledAsset reads an image from the app package', async () => {
  fakeDevice.bundledAssetBytes = Uint8Array.of(1, 2, 3);

  expect(await readBundledAsset(iconModule)).toEqual(fakeDevice.bundledAssetBytes);
});

// The native sides of expo-image and expo-image-manipulator, with libvips as the platform's codec.
// As on both platforms, pixels keep their color profile and are never converted to sRGB.

import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';
import sharp from 'sharp';
import { CACHE_DIRECTORY, fakeDevice, readDeviceFile } from './fakeDevice.js';
import { writeDeviceFile } from './fileSystem.js';

class NativeObject {
  constructor() {
    fakeDevice.unreleasedObjects.add(this);
  }

  release() {
    fakeDevice.unreleasedObjects.delete(this);
  }

  assertNotReleased() {
    if (!fakeDevice.unreleasedObjects.has(this)) throw new Error('The object was already released');
  }
}

/** A native bitmap is `{ png, width, height }`. */
async function renderBitmap(pipeline) {
  const { data, info } = await pipeline
    .keepIccProfile()
    .png()
    .toBuffer({ resolveWithObject: true });
  return { png: data, width: info.width, height: info.height };
}

async function decodeBitmap(uri, { maxWidth, maxHeight } = {}) {
  const bitmap = await renderBitmap(
    sharp(Buffer.from(readDeviceFile(uri)))
      .autoOrient()
      .resize({ width: maxWidth, height: maxHeight, fit: 'inside', withoutEnlargement: true }),
  );
  fakeDevice.decodedSizes.push({ width: bitmap.width, height: bitmap.height });
  return bitmap;
}

class ImageRef extends NativeObject {
  constructor(bitmap) {
    super();
    Object.assign(this, { bitmap, width: bitmap.width, height: bitmap.height });
  }
}

class ManipulatedImageRef extends ImageRef {
  async saveAsync({ format = 'jpeg' } = {}) {
    this.assertNotReleased();
    const uri = `${CACHE_DIRECTORY}ImageManipulator/${randomUUID()}.${format}`;
    writeDeviceFile(uri, await sharp(this.bitmap.png).keepIccProfile().toFormat(format).toBuffer());
    return { uri, width: this.width, height: this.height };
  }
}

class ManipulatorContext extends NativeObject {
  constructor(bitmapPromise) {
    super();
    this.bitmapPromise = bitmapPromise;
  }

  resize({ width, height }) {
    this.bitmapPromise = this.bitmapPromise.then(({ png }) =>
      renderBitmap(sharp(png).resize({ width, height, fit: 'fill' })),
    );
    return this;
  }

  async renderAsync() {
    this.assertNotReleased();
    return new ManipulatedImageRef(await this.bitmapPromise);
  }
}

export const imageModule = {
  Image: ImageRef,

  async loadAsync({ uri }, options) {
    const bitmap = await decodeBitmap(uri, options);
    const { format, pages } = await sharp(Buffer.from(readDeviceFile(uri))).metadata();
    fakeDevice.imageCacheUris.add(uri);
    // Android decodes even a single-frame GIF to an animated drawable.
    const isAnimated = pages > 1 || (Platform.OS === 'android' && format === 'gif');
    return Object.assign(new ImageRef(bitmap), { isAnimated });
  },

  async clearDiskCache() {
    fakeDevice.imageCacheUris.clear();
    return true;
  },
};

export const imageManipulatorModule = {
  manipulate(source) {
    if (typeof source === 'string') return new ManipulatorContext(decodeBitmap(source));
    source.assertNotReleased();
    if (Platform.OS === 'android' && source.isAnimated) {
      throw new Error('An animated drawable is not a bitmap');
    }
    return new ManipulatorContext(Promise.resolve(source.bitmap));
  },
};

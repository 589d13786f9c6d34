import { AppError, ErrorCode } from '../utils/AppError.js';
import { convertPixels, createTemplateBitmap } from './convertPixels.js';
import { withResources } from './withResources.js';

const JPEG_QUALITY = 95;

/**
 * Builds the conversions between encoded bytes, Skia images and bitmaps. The Skia module is a
 * parameter because the replay script passes Skia's headless build; the app uses codecs.js.
 * The caller disposes every Skia image that these functions return.
 */
export function createCodecs({ Skia, AlphaType, ColorType, ImageFormat }) {
  const rgbaLayout = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  const premultipliedLayout = { ...rgbaLayout, alphaType: AlphaType.Premul };
  const grayLayout = { colorType: ColorType.Gray_8, alphaType: AlphaType.Opaque };
  const imageFormats = { png: ImageFormat.PNG, jpeg: ImageFormat.JPEG };

  function createSkiaData(bytes) {
    // Native Data.fromBytes copies the whole ArrayBuffer and ignores the bounds of the view.
    const spansBuffer = bytes.byteLength === bytes.buffer.byteLength;
    return Skia.Data.fromBytes(spansBuffer ? bytes : new Uint8Array(bytes));
  }

  function createImage({ width, height, data }, layout = rgbaLayout) {
    const image = withResources((track) =>
      Skia.Image.MakeImage(
        { width, height, ...layout },
        track(createSkiaData(data)),
        data.length / height,
      ),
    );
    if (!image) throw new Error(`MakeImage failed for width=${width}, height=${height}`);
    return image;
  }

  function decodeUnconvertedImage(bytes) {
    const image = withResources((track) =>
      Skia.Image.MakeImageFromEncoded(track(createSkiaData(bytes))),
    );
    if (!image) {
      throw new AppError(ErrorCode.UNREADABLE_IMAGE, `Cannot decode ${bytes.length} bytes`);
    }
    return image;
  }

  /** Returns the image in sRGB, whatever color profile `bytes` has. */
  function decodeImage(bytes) {
    const { pixels, layout } = withResources((track) => {
      const image = track(decodeUnconvertedImage(bytes));
      // Skia decodes a PNG that has no color profile as sRGB.
      const srgbTemplate = track(decodeUnconvertedImage(encodeBitmap(createTemplateBitmap(image))));
      return convertPixels(image, srgbTemplate);
    });
    return createImage(pixels, layout);
  }

  /** `format` is 'png' or 'jpeg'. The JPEG encoder ignores alpha. */
  function encodeImage(image, format) {
    const bytes = image.encodeToBytes(imageFormats[format], JPEG_QUALITY);
    if (!bytes) throw new Error(`encodeToBytes failed for format=${format}`);
    return bytes;
  }

  function readBitmap(image, layout = rgbaLayout) {
    const size = { width: image.width(), height: image.height() };
    const data = image.readPixels(0, 0, { ...size, ...layout });
    if (!data) throw new AppError(ErrorCode.UNREADABLE_IMAGE, 'readPixels returned null');
    return { ...size, data };
  }

  /** Converts a bitmap to an image that Skia can scale without darkening translucent edges. */
  function createPremultipliedImage(bitmap) {
    const premultiplied = withResources((track) =>
      readBitmap(track(createImage(bitmap)), premultipliedLayout),
    );
    return createImage(premultiplied, premultipliedLayout);
  }

  function decodeBitmap(bytes) {
    return withResources((track) => readBitmap(track(decodeImage(bytes))));
  }

  /** PNG output is lossless: the pixels never pass through a premultiplied surface. */
  function encodeBitmap(bitmap, format = 'png') {
    return withResources((track) => encodeImage(track(createImage(bitmap)), format));
  }

  /** Encodes one byte per pixel as an 8-bit grayscale PNG. */
  function encodeMask(mask, { width, height }) {
    return withResources((track) =>
      encodeImage(track(createImage({ width, height, data: mask }, grayLayout)), 'png'),
    );
  }

  function decodeMask(bytes) {
    const { width, height, data } = withResources((track) =>
      readBitmap(track(decodeUnconvertedImage(bytes))),
    );
    // Converting each little-endian RGBA word to a byte keeps the red channel.
    return new Uint8Array(new Uint32Array(data.buffer, 0, width * height));
  }

  return {
    createImage,
    createPremultipliedImage,
    decodeImage,
    readBitmap,
    decodeBitmap,
    encodeBitmap,
    encodeMask,
    decodeMask,
  };
}

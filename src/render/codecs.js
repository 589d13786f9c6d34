import { AlphaType, ColorType, ImageFormat, Skia } from '@shopify/react-native-skia';
import { createCodecs } from './createCodecs.js';

export const {
  createImage,
  createPremultipliedImage,
  decodeImage,
  readBitmap,
  decodeBitmap,
  encodeBitmap,
  encodeMask,
  decodeMask,
} = createCodecs({ Skia, AlphaType, ColorType, ImageFormat });

import { JsiSkImage } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkImage';

/**
 * Gives Skia's web binding, which Jest runs, the color handling of the C++ binding. The web
 * readPixels always converts to sRGB. The C++ one converts only to the color space of an ImageInfo
 * that came from getImageInfo.
 */
export function installNativeSkiaColorSpaces() {
  const { CanvasKit } = globalThis;
  const { getImageInfo } = JsiSkImage.prototype;
  const colorSpaceByInfo = new WeakMap();

  JsiSkImage.prototype.getImageInfo = function () {
    const info = getImageInfo.call(this);
    colorSpaceByInfo.set(info, this.ref.getColorSpace());
    return info;
  };

  JsiSkImage.prototype.readPixels = function (x, y, info) {
    return this.ref.readPixels(x, y, {
      width: info.width,
      height: info.height,
      colorType: CanvasKit.ColorType.values[info.colorType],
      alphaType: CanvasKit.AlphaType.values[info.alphaType],
      colorSpace: colorSpaceByInfo.get(info) ?? this.ref.getColorSpace(),
    });
  };
}

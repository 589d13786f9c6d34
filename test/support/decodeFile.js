import sharp from 'sharp';

/** Decodes image bytes to a straight RGBA bitmap with libvips, independently of Skia. */
export async function decodeFile(bytes) {
  const { data, info } = await sharp(Buffer.from(bytes))
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, data: new Uint8Array(data) };
}

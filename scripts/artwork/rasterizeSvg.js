import sharp from 'sharp';

/** Returns a sharp pipeline that draws `viewBox` of the SVG `markup` at `width` × `height`. */
export function rasterizeSvg({ width, height, viewBox, markup }) {
  const attributes = `width="${width}" height="${height}" viewBox="${viewBox.join(' ')}"`;
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" ${attributes}>${markup}</svg>`),
  );
}

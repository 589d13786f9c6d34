import { DEFAULT_ADJUSTMENTS } from '../../src/constants/defaults.js';
import { cropBitmap } from '../../src/engine/bitmap.js';
import { createImage } from '../../src/render/codecs.js';
import { rasterizeScene } from '../../src/render/rasterizeScene.js';
import { createPlainScene } from '../../src/render/scene.js';
import { createTiledImage } from '../../src/render/tiledImage.js';
import { drawBitmap, getPixel } from '../support/bitmaps.js';

const RED = [255, 0, 0, 255];
const WHITE = [255, 255, 255, 255];

test('only an invalidated tile is copied to Skia again', () => {
  const bitmap = drawBitmap(600, 40, () => RED);
  const scene = createPlainScene(createTiledImage(bitmap));
  rasterizeScene(scene);

  bitmap.data.fill(255);
  scene.subject.invalidateRects([{ left: 10, top: 10, right: 20, bottom: 20 }]);

  const drawn = rasterizeScene(scene);
  expect([getPixel(drawn, 15, 15), getPixel(drawn, 400, 15)]).toEqual([WHITE, RED]);
});

test.each([
  { scale: 0.9, rotation: 0 },
  { scale: 4.7, rotation: 0 },
  { scale: 1.3, rotation: 0.6 },
])('translucent tiles meet without a gap or an overlap at %j', (transform) => {
  const scene = {
    ...createPlainScene(createTiledImage(drawBitmap(512, 512, () => RED))),
    adjustments: { ...DEFAULT_ADJUSTMENTS, opacity: 50 },
    backgroundImage: createImage(drawBitmap(201, 201, () => WHITE)),
    subjectTransform: { x: 0.503, y: 0.498, ...transform },
  };

  const center = cropBitmap(rasterizeScene(scene), { left: 50, top: 50, right: 150, bottom: 150 });

  expect(new Set(new Uint32Array(center.data.buffer)).size).toBe(1);
});

test('filtering blends across a tile boundary', () => {
  const bitmap = drawBitmap(512, 4, (x) => (x < 256 ? RED : WHITE));

  const drawn = rasterizeScene(createPlainScene(createTiledImage(bitmap)), {
    size: { width: 1024, height: 8 },
  });

  expect([510, 511, 512, 513].map((x) => getPixel(drawn, x, 4)[1])).toEqual([0, 64, 191, 255]);
});

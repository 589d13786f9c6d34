import sharp from 'sharp';
import { DEFAULT_ADJUSTMENTS } from '../../../src/constants/defaults.js';
import { encodeBitmap } from '../../../src/render/codecs.js';
import { drawBitmap, getPixel } from '../../support/bitmaps.js';
import { matchColor } from '../../support/matchColor.js';
import {
  exportBitmap,
  reopenProject,
  startProject,
  tapColor,
} from '../../support/sessionHarness.js';
import { drawSquarePhoto, ERASED, SQUARE, WALL, WALL_POINT } from '../../support/squarePhoto.js';

const GREEN = [0, 200, 0, 255];
const WHITE = [255, 255, 255, 255];
const OFF_CENTER = { x: 0.25, y: 0.5, scale: 0.5, rotation: Math.PI / 2 };

function setSolidPhoto(session, color) {
  session.setBackgroundPhoto(encodeBitmap(drawBitmap(400, 160, () => color)));
}

test('half-opaque blue on red gives purple', async () => {
  const { session } = await startProject(drawBitmap(8, 8, () => [0, 0, 255]));
  session.setBackgroundColor('#FF0000');
  session.setAdjustments({ ...DEFAULT_ADJUSTMENTS, opacity: 50 });

  expect(getPixel(await exportBitmap(session), 4, 4)).toEqual(matchColor([127, 0, 128, 255]));
});

test('a color background keeps the working size and ignores the transform', async () => {
  const { session } = await startProject(drawSquarePhoto());
  session.setBackgroundColor('#FF0000');
  session.setSubjectTransform(OFF_CENTER);

  expect(await exportBitmap(session)).toEqual(drawSquarePhoto());
});

test('a 6000×4000 background exports at 4096×2731', async () => {
  const { session } = await startProject(drawSquarePhoto());
  const create = { width: 6000, height: 4000, channels: 3, background: 'green' };
  await session.importBackgroundPhoto({ bytes: await sharp({ create }).jpeg().toBuffer() });

  const { bytes } = await session.exporter.prepareFile({ format: 'jpeg' });

  expect(await sharp(Buffer.from(bytes)).metadata()).toMatchObject({ width: 4096, height: 2731 });
});

test('the subject starts centered and fitted on an image', async () => {
  const { session } = await startProject(drawSquarePhoto());
  setSolidPhoto(session, GREEN);

  const exported = await exportBitmap(session);

  expect([99, 100, 299, 300].map((x) => getPixel(exported, x, 0))).toEqual([
    GREEN,
    WALL,
    WALL,
    GREEN,
  ]);
});

test('the transform moves, scales and rotates the subject clockwise', async () => {
  const { session } = await startProject(drawBitmap(100, 80, (x) => (x < 50 ? WALL : SQUARE)));
  setSolidPhoto(session, GREEN);
  session.setSubjectTransform(OFF_CENTER);

  const exported = await exportBitmap(session);

  // The subject now spans x 60–140 and y 30–130, with its left half on top.
  const points = [
    [62, 32],
    [138, 128],
    [58, 32],
    [138, 132],
  ];
  expect(points.map(([x, y]) => getPixel(exported, x, y))).toEqual([WALL, SQUARE, GREEN, GREEN]);
});

test('a scaled white subject has no dark edge on white', async () => {
  const { session } = await startProject(drawSquarePhoto(WHITE));
  tapColor(session, WALL_POINT);
  setSolidPhoto(session, WHITE);
  session.setSubjectTransform({ x: 0.5, y: 0.5, scale: 1.3, rotation: 0.4 });

  const { data } = await exportBitmap(session);

  expect(data.reduce((min, channel) => Math.min(min, channel))).toBeGreaterThanOrEqual(254);
});

test('a JPEG shows white through a transparent background', async () => {
  const { session } = await startProject(drawSquarePhoto());
  setSolidPhoto(session, ERASED);

  expect(getPixel(await exportBitmap(session, { format: 'jpeg' }), 5, 5)).toEqual(
    matchColor(WHITE),
  );
});

test('a photo that is restored after its file was deleted is stored again', async () => {
  const { session, controls } = await startProject(drawSquarePhoto());
  setSolidPhoto(session, GREEN);
  await session.flush();
  session.clearBackground();
  await session.flush();

  session.setBackgroundPhoto(session.state.get().lastPhoto);
  await session.flush();

  const reopened = await reopenProject(controls.disk);
  expect(getPixel(await exportBitmap(reopened.session), 0, 0)).toEqual(GREEN);
});

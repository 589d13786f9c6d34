import sharp from 'sharp';
import { DEFAULT_ADJUSTMENTS } from '../../../src/constants/defaults.js';
import { ErrorCode } from '../../../src/utils/AppError.js';
import { drawBitmap, getPixel } from '../../support/bitmaps.js';
import { exportBitmap, startProject, tapColor } from '../../support/sessionHarness.js';
import { drawSquarePhoto, ERASED, SQUARE, WALL, WALL_POINT } from '../../support/squarePhoto.js';

const PNG = { format: 'png' };

function eraseSoftDot(session) {
  session.state.get().cutout.applyEdit((editor) => {
    editor.beginStroke({ x: 150, y: 150 }, { tool: 'erase', size: 200 });
    editor.endStroke();
  });
}

describe('a PNG with neutral adjustments and no background', () => {
  const texturedPhoto = drawBitmap(300, 300, (x, y) => [(x * 37) % 256, (y * 91) % 256, x ^ y]);

  test('equals an unedited photo bit for bit', async () => {
    const { session } = await startProject(texturedPhoto);

    expect(Buffer.compare((await exportBitmap(session)).data, texturedPhoto.data)).toBe(0);
  });

  test('holds the straight colors of partly erased pixels exactly', async () => {
    const { session } = await startProject(texturedPhoto);
    eraseSoftDot(session);

    const exported = await exportBitmap(session);

    expect(Buffer.compare(exported.data, session.state.get().cutout.getSubject().data)).toBe(0);
  });

  test('holds 0,0,0,0 in erased pixels', async () => {
    const { session } = await startProject(texturedPhoto);
    eraseSoftDot(session);

    expect(getPixel(await exportBitmap(session), 150, 150)).toEqual(ERASED);
  });
});

test('trimming crops the file to the subject', async () => {
  const { session } = await startProject(drawSquarePhoto());
  tapColor(session, WALL_POINT);

  const exported = await exportBitmap(session, { format: 'png', isTrimmed: true });

  expect(exported).toEqual(drawBitmap(40, 40, () => SQUARE));
});

describe('with a thin line that Smooth removes', () => {
  async function startSmoothedCutout(photo) {
    const withLine = drawBitmap(100, 80, (x, y) =>
      x === 90 && y > 10 && y < 70 ? SQUARE : getPixel(photo, x, y),
    );
    const { session } = await startProject(withLine);
    tapColor(session, WALL_POINT);
    session.setAdjustments({ ...DEFAULT_ADJUSTMENTS, smooth: 5 });
    return session;
  }

  test('trimming ignores the line', async () => {
    const session = await startSmoothedCutout(drawSquarePhoto());

    const exported = await exportBitmap(session, { format: 'png', isTrimmed: true });

    expect(exported).toMatchObject({ width: 40, height: 40 });
  });

  test('a picture of only the line is refused', async () => {
    const session = await startSmoothedCutout(drawSquarePhoto(WALL));

    await expect(session.exporter.prepareFile(PNG)).rejects.toMatchObject({
      code: ErrorCode.EMPTY_SUBJECT,
    });
  });
});

test('an entirely erased picture is refused', async () => {
  const { session } = await startProject(drawBitmap(20, 20, () => SQUARE));
  tapColor(session, WALL_POINT);

  await expect(session.exporter.prepareFile(PNG)).rejects.toMatchObject({
    code: ErrorCode.EMPTY_SUBJECT,
  });
});

describe.each([
  ['png', 'png', 'image/png'],
  ['jpeg', 'jpg', 'image/jpeg'],
])('a %s file', (format, extension, mimeType) => {
  async function prepareFile() {
    const { session } = await startProject(drawSquarePhoto());
    session.setBackgroundColor('#FF0000');
    return session.exporter.prepareFile({ format });
  }

  test('has a dated name with the matching extension and MIME type', async () => {
    const name = expect.stringMatching(`^Pare-\\d{4}-\\d\\d-\\d\\d-\\d{6}\\.${extension}$`);

    expect(await prepareFile()).toMatchObject({ name, mimeType });
  });

  test('is encoded in that format, without EXIF data', async () => {
    const metadata = await sharp(Buffer.from((await prepareFile()).bytes)).metadata();

    expect([metadata.format, metadata.exif]).toEqual([format, undefined]);
  });
});

test('Save followed by Share encodes once', async () => {
  const { session, controls } = await startProject(drawSquarePhoto());

  await session.exporter.saveFile(await session.exporter.prepareFile(PNG));
  await session.exporter.shareFile(await session.exporter.prepareFile(PNG));

  expect(controls.exportFiles).toHaveLength(1);
});

test('an export after an edit holds that edit', async () => {
  const { session } = await startProject(drawSquarePhoto());
  await session.exporter.prepareFile(PNG);

  tapColor(session, WALL_POINT);

  expect(getPixel(await exportBitmap(session), 0, 0)).toEqual(ERASED);
});

test.each(['saveFile', 'shareFile'])('%s marks the stored project as ready', async (method) => {
  const { session, store } = await startProject(drawSquarePhoto());

  await session.exporter[method](await session.exporter.prepareFile(PNG));
  await session.flush();

  expect(await store.loadProject(session.projectId)).toMatchObject({ status: 'ready' });
});

test('a denied Save leaves the status at editing', async () => {
  const { session, controls } = await startProject(drawSquarePhoto());
  controls.deniedPermissions.add('save');

  const saving = session.exporter.saveFile(await session.exporter.prepareFile(PNG));

  await expect(saving).rejects.toMatchObject({ code: ErrorCode.SAVE_DENIED });
  expect(session.state.get().status).toBe('editing');
});

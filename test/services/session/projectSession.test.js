import { DEFAULT_ADJUSTMENTS } from '../../../src/constants/defaults.js';
import { encodeBitmap } from '../../../src/render/codecs.js';
import { ErrorCode } from '../../../src/utils/AppError.js';
import { drawBitmap, getPixel } from '../../support/bitmaps.js';
import { decodeFile } from '../../support/decodeFile.js';
import {
  createRectPath,
  exportBitmap,
  reopenProject,
  startProject,
  tapColor,
} from '../../support/sessionHarness.js';
import { drawSquarePhoto, ERASED, WALL, WALL_POINT } from '../../support/squarePhoto.js';

async function getStoredCornerPixel(disk) {
  const { session } = await reopenProject(disk);
  return getPixel(await exportBitmap(session), 0, 0);
}

/** Returns the names of the record's file fields that differ after `change` is saved. */
async function listRewrittenFiles(change) {
  const { session, store } = await startProject(drawSquarePhoto());
  const before = await store.loadProject(session.projectId);
  change(session);
  await session.flush();
  const after = await store.loadProject(session.projectId);
  return Object.keys(after).filter((key) => key.endsWith('Uri') && after[key] !== before[key]);
}

test('a reopened project exports the same picture', async () => {
  const { session, controls } = await startProject(drawSquarePhoto(), createRectPath(8, 6, 90, 70));
  tapColor(session, WALL_POINT);
  session.setAdjustments({ ...DEFAULT_ADJUSTMENTS, brightness: 50, smooth: 3 });
  session.setBackgroundPhoto(encodeBitmap(drawBitmap(120, 90, (x, y) => [x, y, 0])));
  session.setSubjectTransform({ x: 0.4, y: 0.6, scale: 0.8, rotation: 1 });
  await session.flush();

  const reopened = await reopenProject(controls.disk);

  expect(await exportBitmap(reopened.session)).toEqual(await exportBitmap(session));
});

test('a flush right after a tap stores it, although its refinement has not run', async () => {
  const { session, controls } = await startProject(drawSquarePhoto());

  tapColor(session, WALL_POINT);
  await session.flush();

  expect(await getStoredCornerPixel(controls.disk)).toEqual(ERASED);
});

test('a flush while Auto runs stores its result', async () => {
  const { session, controls } = await startProject(drawSquarePhoto());

  await session.applyAuto();
  await session.flush();

  expect(await getStoredCornerPixel(controls.disk)).toEqual(ERASED);
});

test('Auto tightens the lasso of a reopened project', async () => {
  const { controls } = await startProject(drawSquarePhoto(), createRectPath(22, 12, 78, 68));
  const { session } = await reopenProject(controls.disk);

  await session.applyAuto();

  const exported = await exportBitmap(session, { format: 'png', isTrimmed: true });
  expect(exported).toMatchObject({ width: 40, height: 40 });
});

test('a new crop starts from the source and resets the mask', async () => {
  const { session } = await startProject(drawSquarePhoto(), createRectPath(20, 10, 80, 70));
  tapColor(session, WALL_POINT);

  session.applyCrop(null);

  expect(await exportBitmap(session)).toEqual(drawSquarePhoto());
});

test('a mask edit rewrites only the mask and the thumbnail', async () => {
  const rewritten = await listRewrittenFiles((session) => tapColor(session, WALL_POINT));

  expect(rewritten).toEqual(['maskUri', 'thumbnailUri']);
});

test('a background color rewrites only the thumbnail', async () => {
  const rewritten = await listRewrittenFiles((session) => session.setBackgroundColor('#FF0000'));

  expect(rewritten).toEqual(['thumbnailUri']);
});

test('the thumbnail shows the current result', async () => {
  const { session, store, controls } = await startProject(drawSquarePhoto());
  tapColor(session, WALL_POINT);
  session.setBackgroundColor('#FF0000');
  await session.flush();

  const { thumbnailUri } = await store.loadProject(session.projectId);

  const thumbnail = await decodeFile(controls.disk.files.get(thumbnailUri));
  expect(getPixel(thumbnail, 0, 0)).toEqual([255, 0, 0, 255]);
});

test('a project whose mask cannot be decoded is reported as damaged', async () => {
  const { session, store, controls } = await startProject(drawSquarePhoto());
  const { maskUri } = await store.loadProject(session.projectId);
  controls.disk.files.set(maskUri, Uint8Array.of(1, 2, 3));

  await expect(reopenProject(controls.disk)).rejects.toMatchObject({
    code: ErrorCode.DAMAGED_PROJECT,
  });
});

describe('an edit on a full disk', () => {
  async function editOnFullDisk() {
    const project = await startProject(drawSquarePhoto());
    project.controls.disk.isFull = true;
    tapColor(project.session, WALL_POINT);
    await project.session.flush();
    return project;
  }

  test('is reported', async () => {
    const { onSaveError } = await editOnFullDisk();

    expect(onSaveError).toHaveBeenCalledWith(
      expect.objectContaining({ code: ErrorCode.STORAGE_FULL }),
    );
  });

  test('leaves the stored project unchanged', async () => {
    const { controls } = await editOnFullDisk();
    controls.disk.isFull = false;

    expect(await getStoredCornerPixel(controls.disk)).toEqual(WALL);
  });

  test('is stored once there is room', async () => {
    const { session, controls } = await editOnFullDisk();

    controls.disk.isFull = false;
    await session.flush();

    expect(await getStoredCornerPixel(controls.disk)).toEqual(ERASED);
  });
});

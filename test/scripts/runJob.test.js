import { runJob } from '../../scripts/replay/runJob.js';
import { drawDiscPhoto, findDifference, WALL_COLOR } from '../engine/support/editing.js';
import { drawBitmap, getPixel } from '../support/bitmaps.js';

const lasso = [
  [20, 10],
  [90, 10],
  [90, 70],
  [20, 70],
];

test('the output is padded to the frame of the photo', () => {
  const output = runJob(drawDiscPhoto(), { lasso });

  expect(output).toMatchObject({ width: 96, height: 80 });
  expect(getPixel(output, 19, 10)).toEqual([0, 0, 0, 0]);
  expect(getPixel(output, 20, 10)).toEqual([...WALL_COLOR, 255]);
});

test('points are in pixels of the photo, not of the crop', () => {
  const steps = [{ tool: 'erase', points: [[25, 15]], size: 4 }];

  const output = runJob(drawDiscPhoto(), { lasso, steps });

  expect(getPixel(output, 25, 15)).toEqual([0, 0, 0, 0]);
});

test('omitted fields take the defaults of the app', () => {
  const step = { tool: 'magicBrush', points: [[10, 10]] };
  const explicitJob = { smartEdges: true, steps: [{ ...step, size: 40, intensity: 30 }] };

  const output = runJob(drawDiscPhoto(), { steps: [step] });

  expect(findDifference(output.data, runJob(drawDiscPhoto(), explicitJob).data)).toBeNull();
});

test('the source is not modified', () => {
  const source = drawBitmap(1, 1, () => [1, 2, 3, 0]);

  runJob(source, {});

  expect(getPixel(source, 0, 0)).toEqual([1, 2, 3, 0]);
});

test.each([
  [{ lasso: lasso.slice(0, 2) }, 'lasso encloses fewer than 256 pixels'],
  [{ steps: [{ tool: 'blur', points: [[1, 1]] }] }, 'Unknown stroke tool: blur'],
  [{ steps: [{ tool: 'erase' }] }, 'points must be'],
  [{ steps: [{ tool: 'erase', points: [[1, '1']] }] }, 'points must be'],
  [{ steps: [{ tool: 'erase', points: [[1, 1]], size: 0 }] }, 'size=0'],
  [{ steps: [{ tool: 'magicTap', points: [[1, 1]], intensity: 101 }] }, 'intensity=101'],
])('the job %j is rejected', (job, expectedMessage) => {
  expect(() => runJob(drawDiscPhoto(), job)).toThrow(expectedMessage);
});

import { runOnHermes } from '../../bench/hermes/runOnHermes.js';
import { runJob } from '../../scripts/replay/runJob.js';
import { drawBitmap, getPixel } from '../support/bitmaps.js';
import { drawDiscPhoto, findDifference } from './support/editing.js';
import { getNoise } from './support/noise.js';

const discPhoto = drawDiscPhoto();
const source = drawBitmap(discPhoto.width, discPhoto.height, (x, y) =>
  getPixel(discPhoto, x, y)
    .slice(0, 3)
    .map((value, channel) => value + 12 * getNoise(x, y, channel)),
);
const lasso = [
  [4.5, 3],
  [93, 6.25],
  [99, 77],
  [2, 74],
];
const steps = [
  { tool: 'auto' },
  {
    tool: 'fill',
    points: [
      [10, 40],
      [90, 40],
    ],
    size: 50,
  },
  {
    tool: 'magicBrush',
    points: [
      [20, 20],
      [18, 40],
    ],
    size: 12,
  },
  {
    tool: 'erase',
    points: [
      [48, 0],
      [50, 80],
    ],
    size: 7,
  },
  { tool: 'magicTap', points: [[85, 40]] },
  { tool: 'magicTap', points: [[40, 40]], intensity: 0, everywhere: true },
];

test.each([true, false])(
  'every tool gives the same pixels on Hermes as on Node, smartEdges=%s',
  (smartEdges) => {
    const job = { lasso, steps, smartEdges };

    const output = runOnHermes('test/engine/support/hermesJobEntry.js', { source, job });

    expect(output.data.some((value) => value > 0)).toBe(true);
    expect(findDifference(output.data, runJob(source, job).data)).toBeNull();
  },
);

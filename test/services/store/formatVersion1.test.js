// The fixture is what version 1.0.0 stored. Never regenerate it: every later version must open it.

import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { decodeBitmap, decodeMask } from '../../../src/render/codecs.js';
import { loadEditorSettings } from '../../../src/services/settingsStore.js';
import { getPixel } from '../../support/bitmaps.js';
import { createMemoryDisk, createMemoryStorage } from '../../support/memoryStorage.js';
import { launchStore } from './storeHarness.js';

const FIXTURE_DIRECTORY = 'test/fixtures/format-v1';
const PROJECT_ID = '7b0c1f6e-52d4-4c8a-9a37-0d5e8f21b6c4';

function readFixtureDisk() {
  const readFixtureFile = (name) => readFileSync(path.join(FIXTURE_DIRECTORY, name));
  const projectDirectory = `projects/${PROJECT_ID}`;
  const filePaths = readdirSync(path.join(FIXTURE_DIRECTORY, projectDirectory)).map(
    (name) => `${projectDirectory}/${name}`,
  );
  return createMemoryDisk({
    items: Object.entries(JSON.parse(readFixtureFile('items.json'))).map(([key, value]) => [
      key,
      JSON.stringify(value),
    ]),
    files: filePaths.map((filePath) => [filePath, readFixtureFile(filePath)]),
  });
}

let storage;
let record;

beforeEach(async () => {
  const { store, disk } = await launchStore(readFixtureDisk());
  await store.sweepOrphans();
  storage = createMemoryStorage(disk);
  record = await store.loadProject(store.getProjectIds()[0]);
});

test('the record keeps its values', () => {
  expect(record).toMatchObject({
    id: PROJECT_ID,
    status: 'ready',
    cropPath: [
      { x: 4, y: 2 },
      { x: 36, y: 2 },
      { x: 20, y: 26 },
    ],
    adjustments: { smooth: 2, brightness: 50, contrast: -10, saturation: 20, opacity: 90 },
    background: { kind: 'image' },
    subjectTransform: { x: 0.4, y: 0.6, scale: 0.8, rotation: 0.25 },
  });
});

test('the images decode', async () => {
  const { sourceUri, workingUri, thumbnailUri, background } = record;
  const files = await Promise.all(
    [sourceUri, workingUri, thumbnailUri, background.imageUri].map(storage.readFile),
  );

  expect(files.map((bytes) => getPixel(decodeBitmap(bytes), 0, 20))).toEqual([
    [200, 60, 40, 255],
    [0, 0, 0, 0],
    [40, 90, 200, 255],
    [40, 90, 200, 255],
  ]);
});

test('the mask decodes to one byte for each pixel of the working image', async () => {
  const mask = decodeMask(await storage.readFile(record.maskUri));

  expect(mask).toEqual(Uint8Array.from({ length: 32 * 24 }, (_, index) => (index % 32) * 8));
});

test('the editor settings keep their values', async () => {
  expect(await loadEditorSettings(storage)).toMatchObject({
    brushSize: 64,
    intensity: 45,
    offsetOn: true,
    smartEdges: false,
  });
});

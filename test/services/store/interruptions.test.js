// Interrupts every storage call of every operation in turn, then restarts on the same disk.

import * as fc from 'fast-check';
import { DEFAULT_ADJUSTMENTS } from '../../../src/constants/defaults.js';
import { createMemoryDisk } from '../../support/memoryStorage.js';
import {
  createEditingProject,
  createNewProject,
  encodeFiles,
  launchStore,
  listFileContents,
  mockConsoleWarn,
} from './storeHarness.js';

const CROP_PATH = [
  { x: 0, y: 0 },
  { x: 40, y: 0 },
  { x: 0, y: 40 },
];

const SAVES = {
  crop: {
    fields: { status: 'editing', cropPath: CROP_PATH },
    files: encodeFiles({ working: 'working 2', mask: 'mask 2', thumbnail: 'thumbnail 2' }),
  },
  autosave: {
    fields: { adjustments: { ...DEFAULT_ADJUSTMENTS, contrast: 20 } },
    files: encodeFiles({ mask: 'mask 3', thumbnail: 'thumbnail 3' }),
  },
  imageBackground: {
    fields: { background: { kind: 'image' } },
    files: encodeFiles({ background: 'background 4', thumbnail: 'thumbnail 4' }),
  },
  colorBackground: {
    fields: { background: { kind: 'color', color: '#FF0000' } },
    files: encodeFiles({ thumbnail: 'thumbnail 5' }),
  },
};

let initialDisk;
let croppingId;
let editingId;

const OPERATIONS = {
  create: (store) => createNewProject(store),
  crop: (store) => store.saveProject(croppingId, SAVES.crop),
  autosave: (store) => store.saveProject(editingId, SAVES.autosave),
  're-crop': (store) => store.saveProject(editingId, SAVES.crop),
  'replace background image': (store) => store.saveProject(editingId, SAVES.imageBackground),
  'remove background image': (store) => store.saveProject(editingId, SAVES.colorBackground),
  delete: (store) => store.deleteProject(editingId),
  sweep: (store) => store.sweepOrphans(),
  'load index': (store) => store.loadIndex(),
};

const FAULTS = ['failCall', 'killAtCall'].flatMap((kind) =>
  ['none', 'partial', 'complete'].map((effect) => ({ kind, effect })),
);

/** Returns `record` as JSON, with each file's content in place of its path, and no id or time. */
function serializeContent(record, disk) {
  const { id, createdAt, updatedAt, ...content } = record;
  return JSON.stringify(content, (key, value) =>
    key.endsWith('Uri') && value
      ? Buffer.from(disk.files.get(value) ?? 'missing').toString()
      : value,
  );
}

/** Restarts and sweeps. Returns the listed projects and every file that is left. */
async function readStateAfterRestart(disk) {
  const { store } = await launchStore(disk);
  await store.sweepOrphans();
  const records = await Promise.all(store.getProjectIds().map(store.loadProject));
  return {
    projects: records.map((record) => serializeContent(record, disk)).sort(),
    files: listFileContents(disk),
  };
}

/** Runs `operation` on a copy of `sourceDisk`, with an optional `{ kind, effect, callNumber }`. */
async function runOperation(sourceDisk, operation, fault) {
  const launch = await launchStore(createMemoryDisk(sourceDisk));
  const launchCallCount = launch.storageCalls.length;
  if (fault) launch[fault.kind](fault.callNumber, fault.effect);
  const [{ status }] = await Promise.allSettled([operation(launch.store)]);
  return { disk: launch.disk, status, callCount: launch.storageCalls.length - launchCallCount };
}

/** Asserts that the interrupted operation is atomic. Returns the disk that it left, unswept. */
async function expectAtomicOutcome(disk, operation, fault) {
  const oldState = await readStateAfterRestart(createMemoryDisk(disk));
  const newState = await readStateAfterRestart((await runOperation(disk, operation)).disk);

  const interrupted = await runOperation(disk, operation, fault);

  const state = await readStateAfterRestart(createMemoryDisk(interrupted.disk));
  // A rejected write is rolled back if the process survives. A rejected delete is not.
  const isRolledBack = fault.kind === 'failCall' && operation !== OPERATIONS.delete;
  if (interrupted.status === 'fulfilled') expect(state).toEqual(newState);
  else if (isRolledBack) expect(state).toEqual(oldState);
  else expect([oldState, newState]).toContainEqual(state);
  return interrupted.disk;
}

mockConsoleWarn();

beforeAll(async () => {
  const { store, disk } = await launchStore();
  croppingId = (await createNewProject(store)).id;
  editingId = (await createEditingProject(store)).id;
  await store.saveProject(editingId, {
    fields: { background: { kind: 'image' } },
    files: encodeFiles({ background: 'background' }),
  });
  // No operation touches this project. It is first in the index, so every save reorders the index.
  await createEditingProject(store);
  initialDisk = disk;
});

describe.each(Object.entries(OPERATIONS))('%s', (_, operation) => {
  test.each(FAULTS)('is atomic under $kind with effect $effect at each call', async (fault) => {
    const { status, callCount } = await runOperation(initialDisk, operation);
    expect(status).toBe('fulfilled');
    expect(callCount).toBeGreaterThan(1);

    for (let callNumber = 1; callNumber <= callCount; callNumber++) {
      await expectAtomicOutcome(initialDisk, operation, { ...fault, callNumber });
    }
  });
});

test('operations stay atomic on a disk that earlier interruptions left unswept', async () => {
  const stepArbitrary = fc.record({
    name: fc.constantFrom(...Object.keys(OPERATIONS)),
    fault: fc.constantFrom(...FAULTS),
    callNumber: fc.integer({ min: 1, max: 10 }),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 2, maxLength: 8 }), async (steps) => {
      let disk = initialDisk;
      for (const { name, fault, callNumber } of steps) {
        disk = await expectAtomicOutcome(disk, OPERATIONS[name], { ...fault, callNumber });
      }
    }),
    { seed: 1, numRuns: 100 },
  );
});

import { createProjectStore } from '../../../src/services/store/projectStore.js';
import { ErrorCode } from '../../../src/utils/AppError.js';
import { createMemoryServices } from '../../support/memoryServices.js';
import { createMemoryDisk } from '../../support/memoryStorage.js';
import {
  createEditingProject,
  createNewProject,
  encodeFiles,
  encodeText,
  launchStore,
  listFileContents,
  mockConsoleWarn,
} from './storeHarness.js';

const MASK_CHANGE = { files: encodeFiles({ mask: 'mask 2' }) };

let store;
let disk;
let older;
let newer;

async function restartStore() {
  ({ store } = await launchStore(disk));
}

mockConsoleWarn();

beforeEach(async () => {
  ({ store, disk } = await launchStore());
  jest.useFakeTimers();
  older = await createEditingProject(store);
  jest.advanceTimersByTime(1000);
  newer = await createEditingProject(store);
  jest.useRealTimers();
});

describe.each([
  ['is cut short', (record) => JSON.stringify(record).slice(0, 50)],
  ['is JSON null', () => 'null'],
  ['lacks a field', (record) => JSON.stringify({ ...record, adjustments: undefined })],
  ['has no working image', (record) => JSON.stringify({ ...record, workingUri: null })],
  ['has an unknown version', (record) => JSON.stringify({ ...record, version: 2 })],
  ['has another id', (record) => JSON.stringify({ ...record, id: 'other' })],
])('a record that %s', (_, createDamagedText) => {
  beforeEach(async () => {
    disk.items.set(`project:${newer.id}`, createDamagedText(newer));
    await restartStore();
  });

  test('throws DAMAGED_PROJECT', async () => {
    await expect(store.loadProject(newer.id)).rejects.toMatchObject({
      code: ErrorCode.DAMAGED_PROJECT,
    });
  });

  test('stays listed beside the intact project', async () => {
    expect(store.getProjectIds()).toEqual([newer.id, older.id]);
    expect(await store.loadProject(older.id)).toEqual(older);
  });

  test('keeps its files in a sweep', async () => {
    await store.sweepOrphans();

    expect(disk.files.size).toBe(8);
  });

  test('can be deleted', async () => {
    await store.deleteProject(newer.id);

    expect(store.getProjectIds()).toEqual([older.id]);
    expect(disk.files.size).toBe(4);
  });
});

test('a project with a missing file can be deleted', async () => {
  disk.files.delete(newer.maskUri);

  await store.deleteProject(newer.id);

  expect([...disk.items.keys(), ...disk.files.keys()].join()).not.toContain(newer.id);
});

test('a missing thumbnail is replaced by the next save', async () => {
  disk.files.delete(newer.thumbnailUri);

  const saved = await store.saveProject(newer.id, { files: encodeFiles({ thumbnail: 'new' }) });

  expect(disk.files.get(saved.thumbnailUri)).toEqual(encodeText('new'));
});

describe('the index', () => {
  test.each([
    ['is not JSON', () => '["a'],
    ['is not a list', () => '{}'],
    ['omits a project', () => JSON.stringify([older.id])],
    ['repeats a project', () => JSON.stringify([older.id, older.id])],
    ['lists an unknown project', () => JSON.stringify(['unknown', older.id, newer.id])],
  ])('is rebuilt in edit order when it %s', async (_, createIndexText) => {
    disk.items.set('projectIndex', createIndexText());

    await restartStore();

    expect(store.getProjectIds()).toEqual([newer.id, older.id]);
  });

  test('is stored again when it is missing, with damaged projects last', async () => {
    disk.items.delete('projectIndex');
    disk.items.set(`project:${newer.id}`, '{');

    await restartStore();

    expect(JSON.parse(disk.items.get('projectIndex'))).toEqual([older.id, newer.id]);
  });
});

describe('sweepOrphans', () => {
  test('deletes unreferenced files and directories without a record', async () => {
    const expectedContents = listFileContents(disk);
    disk.files.set(`projects/${older.id}/mask-orphan.png`, encodeText('orphan'));
    disk.files.set('projects/unknown/source-orphan.png', encodeText('orphan'));

    await store.sweepOrphans();

    expect(listFileContents(disk)).toEqual(expectedContents);
  });

  test('keeps the files of a listed project whose record reads as null', async () => {
    const services = createMemoryServices({ disk });
    const faultyStore = createProjectStore(services);
    await faultyStore.loadIndex();
    jest.spyOn(services.storage, 'getItem').mockResolvedValue(null);

    await faultyStore.sweepOrphans();

    expect(disk.files.size).toBe(8);
  });

  test('keeps the files of a concurrent create and save', async () => {
    await Promise.all([
      createNewProject(store),
      store.sweepOrphans(),
      store.saveProject(older.id, MASK_CHANGE),
      store.saveProject(newer.id, MASK_CHANGE),
    ]);

    expect(disk.files.size).toBe(10);
  });
});

describe('on a full disk', () => {
  beforeEach(() => {
    disk.isFull = true;
  });

  test.each([
    ['createProject', () => createNewProject(store)],
    ['a file save', () => store.saveProject(older.id, MASK_CHANGE)],
    ['a field save', () => store.saveProject(older.id, { fields: { status: 'ready' } })],
  ])('%s throws STORAGE_FULL and changes nothing', async (_, runOperation) => {
    const { items, files } = createMemoryDisk(disk);

    await expect(runOperation()).rejects.toMatchObject({ code: ErrorCode.STORAGE_FULL });

    expect(disk).toEqual({ items, files, isFull: true });
  });

  test('a rejected save succeeds once there is space', async () => {
    await expect(store.saveProject(older.id, MASK_CHANGE)).rejects.toThrow();
    disk.isFull = false;

    const { maskUri } = await store.saveProject(older.id, MASK_CHANGE);

    expect(disk.files.get(maskUri)).toEqual(MASK_CHANGE.files.mask);
  });

  test('a project can be deleted', async () => {
    await store.deleteProject(older.id);

    await restartStore();
    expect(store.getProjectIds()).toEqual([newer.id]);
  });

  test('the failed index write after a delete is logged', async () => {
    await store.deleteProject(older.id);

    expect(console.warn).toHaveBeenCalledWith(
      'Failed to write projectIndex',
      expect.objectContaining({ code: ErrorCode.STORAGE_FULL }),
    );
  });
});

import {
  DEFAULT_ADJUSTMENTS,
  DEFAULT_BACKGROUND,
  DEFAULT_SUBJECT_TRANSFORM,
} from '../../../src/constants/defaults.js';
import { ErrorCode } from '../../../src/utils/AppError.js';
import {
  createEditingProject,
  createNewProject,
  encodeFiles,
  encodeText,
  launchStore,
  listFileContents,
} from './storeHarness.js';

const IMAGE_BACKGROUND = { ...DEFAULT_BACKGROUND, kind: 'image' };

let store;
let disk;
let storageCalls;

beforeEach(async () => {
  ({ store, disk, storageCalls } = await launchStore());
});

afterEach(() => jest.useRealTimers());

describe('createProject', () => {
  test('returns a cropping project with the default values', async () => {
    expect(await createNewProject(store)).toMatchObject({
      version: 1,
      status: 'cropping',
      workingUri: null,
      maskUri: null,
      cropPath: null,
      adjustments: DEFAULT_ADJUSTMENTS,
      background: DEFAULT_BACKGROUND,
      subjectTransform: DEFAULT_SUBJECT_TRANSFORM,
    });
  });

  test('stores the record under project:<id> and its id in projectIndex', async () => {
    const record = await createNewProject(store);

    expect(JSON.parse(disk.items.get(`project:${record.id}`))).toEqual(record);
    expect(JSON.parse(disk.items.get('projectIndex'))).toEqual([record.id]);
  });

  test('pads the record past the inline threshold of AsyncStorage on iOS', async () => {
    const { id } = await createNewProject(store);

    expect(disk.items.get(`project:${id}`).length).toBeGreaterThan(1024);
  });

  test('stores the source at sourceUri', async () => {
    const { sourceUri } = await createNewProject(store);

    expect(disk.files.get(sourceUri)).toEqual(encodeText('source'));
  });
});

describe('saveProject', () => {
  test('changes only the given fields and updatedAt', async () => {
    const record = await createEditingProject(store);
    const adjustments = { ...DEFAULT_ADJUSTMENTS, brightness: 50 };
    const updatedAt = '2040-01-02T03:04:05.000Z';
    jest.useFakeTimers({ now: Date.parse(updatedAt) });

    await store.saveProject(record.id, { fields: { adjustments } });

    expect(await store.loadProject(record.id)).toEqual({ ...record, adjustments, updatedAt });
  });

  test('writes only the given files', async () => {
    const { id } = await createEditingProject(store);
    storageCalls.length = 0;

    const { maskUri } = await store.saveProject(id, {
      files: { mask: encodeText('mask 2'), working: undefined },
    });

    const writeCalls = storageCalls.filter(({ method }) => method === 'writeFile');
    expect(writeCalls.map(({ args: [path] }) => path)).toEqual([maskUri]);
  });

  test('deletes the file that it replaces', async () => {
    const { id } = await createEditingProject(store);

    await store.saveProject(id, { files: encodeFiles({ mask: 'mask 2' }) });

    expect(listFileContents(disk)).toEqual(['mask 2', 'source', 'thumbnail', 'working']);
  });

  test('applies concurrent saves in call order', async () => {
    const { id } = await createEditingProject(store);

    await Promise.all([
      store.saveProject(id, { files: encodeFiles({ mask: 'mask 2', working: 'working 2' }) }),
      store.saveProject(id, { files: encodeFiles({ mask: 'mask 3' }) }),
    ]);

    expect(listFileContents(disk)).toEqual(['mask 3', 'source', 'thumbnail', 'working 2']);
  });

  test('completes before a later loadProject', async () => {
    const { id } = await createEditingProject(store);

    const [saved, loaded] = await Promise.all([
      store.saveProject(id, { files: encodeFiles({ mask: 'mask 2' }) }),
      store.loadProject(id),
    ]);

    expect(loaded).toEqual(saved);
  });

  test('rejects an invalid field and keeps the stored record', async () => {
    const record = await createEditingProject(store);
    const subjectTransform = { ...DEFAULT_SUBJECT_TRANSFORM, x: NaN };

    await expect(store.saveProject(record.id, { fields: { subjectTransform } })).rejects.toThrow(
      'NaN',
    );

    expect(await store.loadProject(record.id)).toEqual(record);
  });

  test('does not restore a deleted project', async () => {
    const { id } = await createEditingProject(store);

    const [, saved] = await Promise.all([
      store.deleteProject(id),
      store.saveProject(id, { files: encodeFiles({ mask: 'mask 2' }) }),
    ]);

    expect(saved).toBeNull();
    expect([...disk.items.keys(), ...disk.files.keys()]).toEqual(['projectIndex']);
  });
});

describe('an image background', () => {
  let record;

  beforeEach(async () => {
    const { id } = await createEditingProject(store);
    record = await store.saveProject(id, {
      fields: { background: IMAGE_BACKGROUND },
      files: encodeFiles({ background: 'beach' }),
    });
  });

  test('is stored at background.imageUri', () => {
    expect(disk.files.get(record.background.imageUri)).toEqual(encodeText('beach'));
  });

  test('keeps its stored imageUri when it is saved without a file', async () => {
    const background = { ...IMAGE_BACKGROUND, imageUri: 'outdated.png' };

    const saved = await store.saveProject(record.id, { fields: { background } });

    expect(saved.background).toEqual(record.background);
  });

  test('is deleted when another kind replaces it', async () => {
    const background = { ...record.background, kind: 'color', color: '#FF0000' };

    const saved = await store.saveProject(record.id, { fields: { background } });

    expect(saved.background.imageUri).toBeNull();
    expect(listFileContents(disk)).not.toContain('beach');
  });
});

describe('deleteProject', () => {
  test('removes the record, the files and the index entry', async () => {
    const { id } = await createEditingProject(store);

    await store.deleteProject(id);

    expect([...disk.items, ...disk.files]).toEqual([['projectIndex', '[]']]);
  });

  test('makes loadProject reject', async () => {
    const { id } = await createEditingProject(store);

    await store.deleteProject(id);

    await expect(store.loadProject(id)).rejects.toMatchObject({ code: ErrorCode.DAMAGED_PROJECT });
  });
});

describe('getProjectIds', () => {
  test('lists the most recently edited project first, also after a restart', async () => {
    const first = await createNewProject(store);
    const second = await createNewProject(store);
    const third = await createNewProject(store);

    await store.saveProject(second.id, { files: encodeFiles({ thumbnail: 'thumbnail 2' }) });

    const restarted = await launchStore(disk);
    expect(store.getProjectIds()).toEqual([second.id, third.id, first.id]);
    expect(restarted.store.getProjectIds()).toEqual(store.getProjectIds());
  });

  test('returns the same array while the order is unchanged', async () => {
    const { id } = await createEditingProject(store);
    const projectIds = store.getProjectIds();

    await store.saveProject(id, { fields: { status: 'ready' } });

    expect(store.getProjectIds()).toBe(projectIds);
  });

  test('needs two storage calls at launch for 500 projects', async () => {
    await Promise.all(Array.from({ length: 500 }, () => createNewProject(store)));

    const restarted = await launchStore(disk);

    expect(restarted.store.getProjectIds()).toHaveLength(500);
    expect(restarted.storageCalls).toHaveLength(2);
  });
});

describe('subscribe', () => {
  test('reports each create, save, delete and index load', async () => {
    const listener = jest.fn();
    store.subscribe(listener);

    const { id } = await createNewProject(store);
    await store.saveProject(id, { files: encodeFiles({ thumbnail: 'thumbnail 2' }) });
    await store.deleteProject(id);
    await store.loadIndex();

    expect(listener.mock.calls).toEqual([[id], [id], [id], [undefined]]);
  });

  test('returns a function that unsubscribes', async () => {
    const listener = jest.fn();
    const unsubscribe = store.subscribe(listener);

    unsubscribe();
    await createNewProject(store);

    expect(listener).not.toHaveBeenCalled();
  });
});

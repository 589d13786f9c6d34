import { deviceServices } from '../../../src/services/device/index.js';
import { createProjectStore } from '../../../src/services/store/projectStore.js';
import { ErrorCode } from '../../../src/utils/AppError.js';
import { fakeDevice } from '../../support/nativeModules/fakeDevice.js';
import { fileSystemModule, moveDocumentDirectory } from '../../support/nativeModules/fileSystem.js';

const { storage } = deviceServices;
const BYTES = Uint8Array.of(1, 2, 3, 4);

afterEach(() => jest.restoreAllMocks());

describe('items', () => {
  test('getItem returns the text that was set', async () => {
    await storage.setItem('key', 'text');

    expect(await storage.getItem('key')).toBe('text');
  });

  test('getItem returns null for a missing key', async () => {
    expect(await storage.getItem('key')).toBeNull();
  });

  test('listKeys omits a removed key', async () => {
    await storage.setItem('kept', 'text');
    await storage.setItem('removed', 'text');

    await storage.removeItem('removed');

    expect(await storage.listKeys()).toEqual(['kept']);
  });
});

describe('files', () => {
  test('writeFile creates the directories of the path', async () => {
    await storage.writeFile('a/b/file.png', BYTES);

    expect(await storage.readFile('a/b/file.png')).toEqual(BYTES);
  });

  test('getFileUri resolves the path in the document directory', async () => {
    expect(await storage.getFileUri('a/file.png')).toBe('file:///app/documents/a/file.png');
  });

  test('readFile reports a missing file as DAMAGED_PROJECT', async () => {
    await expect(storage.readFile('file.png')).rejects.toMatchObject({
      code: ErrorCode.DAMAGED_PROJECT,
    });
  });

  test('listFiles and listDirectories return the names of direct children', async () => {
    await storage.writeFile('a/first.png', BYTES);
    await storage.writeFile('a/second.png', BYTES);
    await storage.writeFile('a/b/nested.png', BYTES);

    expect(await storage.listFiles('a')).toEqual(['first.png', 'second.png']);
    expect(await storage.listDirectories('a')).toEqual(['b']);
  });

  test.each(['listFiles', 'listDirectories'])(
    '%s of a missing directory is empty',
    async (method) => {
      expect(await storage[method]('missing')).toEqual([]);
    },
  );

  test.each([
    ['deleteFile', 'a/file.png'],
    ['deleteDirectory', 'a'],
  ])('%s removes the file', async (method, path) => {
    await storage.writeFile('a/file.png', BYTES);

    await storage[method](path);

    expect(fakeDevice.files.size).toBe(0);
  });

  test.each(['deleteFile', 'deleteDirectory'])('%s accepts a missing path', async (method) => {
    await expect(storage[method]('missing')).resolves.toBeUndefined();
  });

  test('writeFile passes on an error that occurs with free disk space', async () => {
    const error = new Error('Input/output error');
    jest.spyOn(fileSystemModule.FileSystemFile.prototype, 'write').mockImplementation(() => {
      throw error;
    });

    await expect(storage.writeFile('file.png', BYTES)).rejects.toBe(error);
  });
});

describe('on a full disk', () => {
  beforeEach(() => {
    fakeDevice.availableDiskSpace = 2;
  });

  test('setItem throws STORAGE_FULL', async () => {
    await expect(storage.setItem('key', 'text')).rejects.toMatchObject({
      code: ErrorCode.STORAGE_FULL,
    });
  });

  test('writeFile throws STORAGE_FULL and leaves no partial file', async () => {
    await expect(storage.writeFile('file.png', BYTES)).rejects.toMatchObject({
      code: ErrorCode.STORAGE_FULL,
    });
    expect(fakeDevice.files.size).toBe(0);
  });
});

test('a project opens after the document directory moves', async () => {
  const { id } = await createProjectStore(deviceServices).createProject({
    source: BYTES,
    thumbnail: BYTES,
  });

  moveDocumentDirectory('file:///updated-app/documents/');
  const store = createProjectStore(deviceServices);
  await store.loadIndex();
  await store.sweepOrphans();

  const { sourceUri } = await store.loadProject(id);
  expect(await storage.readFile(sourceUri)).toEqual(BYTES);
});

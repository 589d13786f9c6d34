import { createProjectStore } from '../../../src/services/store/projectStore.js';
import { createMemoryServices } from '../../support/memoryServices.js';

/** The store never decodes a file, so text serves as recognizable file content. */
export function encodeText(text) {
  return new Uint8Array(Buffer.from(text));
}

/** Converts `{ role: text }` to the `{ role: bytes }` that the store takes. */
export function encodeFiles(textByRole) {
  return Object.fromEntries(
    Object.entries(textByRole).map(([role, text]) => [role, encodeText(text)]),
  );
}

/** Returns the text of every file on `disk`, sorted. */
export function listFileContents(disk) {
  return [...disk.files.values()].map((bytes) => Buffer.from(bytes).toString()).sort();
}

/** Starts a store on `disk`, or on an empty one. Returns it with the services' controls. */
export async function launchStore(disk) {
  const services = createMemoryServices({ disk });
  const store = createProjectStore(services);
  await store.loadIndex();
  return { store, ...services.controls };
}

export function createNewProject(store) {
  return store.createProject(encodeFiles({ source: 'source', thumbnail: 'thumbnail' }));
}

export async function createEditingProject(store) {
  const { id } = await createNewProject(store);
  return store.saveProject(id, {
    fields: { status: 'editing' },
    files: encodeFiles({ working: 'working', mask: 'mask' }),
  });
}

/** Replaces console.warn with a mock in each test of the calling file. */
export function mockConsoleWarn() {
  beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));
  afterEach(() => jest.restoreAllMocks());
}

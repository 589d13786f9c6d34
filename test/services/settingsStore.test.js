import { DEFAULT_EDITOR_SETTINGS } from '../../src/constants/defaults.js';
import { loadEditorSettings, saveEditorSettings } from '../../src/services/settingsStore.js';
import { createMemoryServices } from '../support/memoryServices.js';

const CUSTOM_SETTINGS = { brushSize: 150, intensity: 0, offsetOn: true, smartEdges: false };

let storage;

beforeEach(() => {
  ({ storage } = createMemoryServices());
});

test('saved settings are loaded', async () => {
  await saveEditorSettings(storage, CUSTOM_SETTINGS);

  expect(await loadEditorSettings(storage)).toEqual(CUSTOM_SETTINGS);
});

test('the defaults are loaded when nothing is stored', async () => {
  expect(await loadEditorSettings(storage)).toEqual(DEFAULT_EDITOR_SETTINGS);
});

test.each(['{"brushSize":', 'null', '7', '{}'])(
  'the text %p loads as the defaults',
  async (text) => {
    await storage.setItem('editorSettings', text);

    expect(await loadEditorSettings(storage)).toEqual(DEFAULT_EDITOR_SETTINGS);
  },
);

test.each([
  ['brushSize', 4],
  ['brushSize', 151],
  ['intensity', 30.5],
  ['intensity', '50'],
  ['offsetOn', 1],
  ['smartEdges', null],
])('%s=%p is replaced by its default and the other values are kept', async (name, value) => {
  await saveEditorSettings(storage, { ...CUSTOM_SETTINGS, [name]: value });

  expect(await loadEditorSettings(storage)).toEqual({
    ...CUSTOM_SETTINGS,
    [name]: DEFAULT_EDITOR_SETTINGS[name],
  });
});

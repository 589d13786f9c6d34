import * as v from 'valibot';
import { DEFAULT_EDITOR_SETTINGS } from '../constants/defaults.js';
import { BRUSH_SIZE_RANGE, INTENSITY_RANGE } from '../constants/limits.js';
import { createIntegerSchema, createJsonSchema } from './store/schemas.js';

const SETTINGS_KEY = 'editorSettings';

const settingsSchema = v.object({
  brushSize: v.fallback(createIntegerSchema(BRUSH_SIZE_RANGE), DEFAULT_EDITOR_SETTINGS.brushSize),
  intensity: v.fallback(createIntegerSchema(INTENSITY_RANGE), DEFAULT_EDITOR_SETTINGS.intensity),
  offsetOn: v.fallback(v.boolean(), DEFAULT_EDITOR_SETTINGS.offsetOn),
  smartEdges: v.fallback(v.boolean(), DEFAULT_EDITOR_SETTINGS.smartEdges),
});

const settingsTextSchema = v.fallback(createJsonSchema(settingsSchema), DEFAULT_EDITOR_SETTINGS);

/** Each missing, damaged or out-of-range value is replaced by its default. */
export async function loadEditorSettings(storage) {
  return v.parse(settingsTextSchema, await storage.getItem(SETTINGS_KEY));
}

export function saveEditorSettings(storage, settings) {
  return storage.setItem(SETTINGS_KEY, JSON.stringify(settings));
}

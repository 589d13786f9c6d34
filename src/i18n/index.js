import { createInstance } from 'i18next';
import { MAX_IMPORT_MEGAPIXELS } from '../constants/limits.js';
import bundled from './locales/en.bundled.json';
import english from './locales/en.json';

export const i18n = createInstance();

i18n.init({
  lng: 'en',
  resources: { en: { translation: { ...english, bundled } } },
  interpolation: {
    // React escapes interpolated values.
    escapeValue: false,
    defaultVariables: { maxMegapixels: MAX_IMPORT_MEGAPIXELS },
  },
});

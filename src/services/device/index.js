import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';
import { deviceExports } from './exports.js';
import { normalizeImage } from './normalizeImage.js';
import { devicePicker } from './picker.js';
import { readBundledAsset } from './readBundledAsset.js';
import { deviceStorage } from './storage.js';

/** Everything that the app needs from the phone. */
export const deviceServices = {
  storage: deviceStorage,
  picker: devicePicker,
  images: { normalizeImage, readBundledAsset },
  exports: deviceExports,
  openSettings,
  createId: randomUUID,
};

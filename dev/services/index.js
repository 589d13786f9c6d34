import { randomUUID } from 'expo-crypto';
import { createBrowserExports } from './exports.js';
import { grantPermissions } from './faults.js';
import { browserImages } from './images.js';
import { browserPicker } from './picker.js';
import { createBrowserStorage } from './storage.js';

/** Returns browser stand-ins with the interface of src/services/device. */
export function createBrowserServices() {
  return {
    storage: createBrowserStorage(),
    picker: browserPicker,
    images: browserImages,
    exports: createBrowserExports(),
    openSettings: grantPermissions,
    createId: randomUUID,
  };
}

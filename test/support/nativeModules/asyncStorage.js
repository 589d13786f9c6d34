// The native side of @react-native-async-storage/async-storage.

import { fakeDevice } from './fakeDevice.js';

export const asyncStorageModule = {
  multiGet(keys, callback) {
    callback(
      null,
      keys.map((key) => [key, fakeDevice.items.get(key) ?? null]),
    );
  },

  multiSet(entries, callback) {
    if (entries.some(([, value]) => value.length > fakeDevice.availableDiskSpace)) {
      callback([{ message: 'Failed to write value.' }]);
      return;
    }
    entries.forEach(([key, value]) => fakeDevice.items.set(key, value));
    callback(null);
  },

  multiRemove(keys, callback) {
    keys.forEach((key) => fakeDevice.items.delete(key));
    callback(null);
  },

  getAllKeys(callback) {
    callback(null, [...fakeDevice.items.keys()]);
  },
};

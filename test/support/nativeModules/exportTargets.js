// The native sides of expo-media-library and expo-sharing.

import {
  createNativeError,
  fakeDevice,
  getPermissionResponse,
  readDeviceFile,
} from './fakeDevice.js';

class Asset {
  static async create(uri) {
    if (!getPermissionResponse('save').granted) {
      throw createNativeError('ERR_FAILED_TO_GRANT_PERMISSIONS');
    }
    // Both platforms take the media type from the extension.
    if (!/\.(png|jpe?g)$/.test(uri)) throw createNativeError('ERR_FAILED_TO_CREATE_ASSET');
    const bytes = readDeviceFile(uri);
    if (bytes.length > fakeDevice.availableDiskSpace) throw createNativeError('ERR_UNEXPECTED');
    fakeDevice.savedPhotos.push({ uri, bytes });
    return new Asset();
  }
}

export const mediaLibraryModule = {
  Asset,
  Album: class {},
  Query: class {},
  requestPermissionsAsync: async (writeOnly) =>
    getPermissionResponse(writeOnly ? 'save' : 'gallery'),
};

export const sharingModule = {
  async shareAsync(uri, { mimeType }) {
    fakeDevice.sharedFiles.push({ uri, bytes: readDeviceFile(uri), mimeType });
  },
};

// The native side of expo-image-picker.

import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';
import {
  CACHE_DIRECTORY,
  createNativeError,
  fakeDevice,
  getPermissionResponse,
} from './fakeDevice.js';

function createPickerResult({ bytes, width, height }) {
  if (bytes.length > fakeDevice.availableDiskSpace) throw createNativeError('ERR_UNEXPECTED');
  // Android gives this extension to every type that it does not know, such as HEIC.
  const uri = `${CACHE_DIRECTORY}ImagePicker/${randomUUID()}.jpeg`;
  fakeDevice.files.set(uri, bytes);
  return { canceled: false, assets: [{ type: 'image', uri, width, height }] };
}

async function launchPicker(source, options) {
  const { nextPick } = fakeDevice;
  fakeDevice.nextPick = null;
  fakeDevice.pickerLaunches.push({ source, options });
  if (nextPick instanceof Error) throw nextPick;
  return nextPick ? createPickerResult(nextPick) : { canceled: true, assets: null };
}

async function getPendingResultAsync() {
  const { pendingPick } = fakeDevice;
  fakeDevice.pendingPick = null;
  return pendingPick && createPickerResult(pendingPick);
}

export const imagePickerModule = {
  requestMediaLibraryPermissionsAsync: async (writeOnly) =>
    getPermissionResponse(writeOnly ? 'save' : 'gallery'),
  requestCameraPermissionsAsync: async () => getPermissionResponse('camera'),
  launchImageLibraryAsync: (options) => launchPicker('gallery', options),
  launchCameraAsync: (options) => launchPicker('camera', options),
  ...(Platform.OS === 'android' && { getPendingResultAsync }),
};

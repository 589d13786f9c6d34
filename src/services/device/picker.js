// An asset is expo-image-picker's: `uri` is a copy in the cache directory, with `width` and `height`.

import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { AppError, ErrorCode } from '../../utils/AppError.js';
import { withStorageFullCheck } from './diskSpace.js';

// With quality 1 and no editing, the picker copies the original file without decoding it.
const PICKER_OPTIONS = { mediaTypes: ['images'], quality: 1, allowsEditing: false };

const SOURCES = {
  gallery: {
    requestPermission: requestMediaLibraryPermissionsAsync,
    launchPicker: launchImageLibraryAsync,
    deniedCode: ErrorCode.GALLERY_DENIED,
  },
  camera: {
    requestPermission: requestCameraPermissionsAsync,
    launchPicker: launchCameraAsync,
    deniedCode: ErrorCode.CAMERA_DENIED,
  },
};

const ERROR_CODE_BY_NATIVE_CODE = {
  // Before Android 10, launching the camera also asks for storage access.
  ERR_USER_REJECTED_PERMISSIONS: ErrorCode.CAMERA_DENIED,
  ERR_FAILED_TO_READ_IMAGE: ErrorCode.UNREADABLE_IMAGE,
};

function rethrowPickerError(error) {
  const code = ERROR_CODE_BY_NATIVE_CODE[error.code];
  throw code ? new AppError(code, error.message, { cause: error }) : error;
}

async function pickImage(source) {
  const { requestPermission, launchPicker, deniedCode } = SOURCES[source];
  // Limited photo access is also reported as granted.
  const { granted, status } = await requestPermission();
  if (!granted) throw new AppError(deniedCode, `Permission for source=${source} is ${status}`);
  const result = await withStorageFullCheck(() =>
    launchPicker(PICKER_OPTIONS).catch(rethrowPickerError),
  );
  return result.canceled ? null : result.assets[0];
}

/** Returns the asset that was picked after Android killed the app, or null. */
async function getPendingImage() {
  const result = await withStorageFullCheck(getPendingResultAsync);
  return result && result.assets[0];
}

export const devicePicker = { pickImage, getPendingImage };

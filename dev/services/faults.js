// Simulated faults, set in the page's query: ?deny=gallery,camera,save and ?disk=full.
// The query is read at each call, so history.replaceState changes the faults without a reload.

import { AppError, ErrorCode } from '../../src/utils/AppError.js';

export const DENIAL_CODES = {
  gallery: ErrorCode.GALLERY_DENIED,
  camera: ErrorCode.CAMERA_DENIED,
  save: ErrorCode.SAVE_DENIED,
};

function getQueryValue(name) {
  return new URLSearchParams(window.location.search).get(name);
}

export function assertPermission(permission) {
  if (getQueryValue('deny')?.split(',').includes(permission)) {
    throw new AppError(DENIAL_CODES[permission], `The query has deny=${permission}`);
  }
}

export function assertDiskSpace() {
  if (getQueryValue('disk') === 'full') {
    throw new AppError(ErrorCode.STORAGE_FULL, 'The query has disk=full');
  }
}

export async function grantPermissions() {
  const url = new URL(window.location.href);
  url.searchParams.delete('deny');
  window.history.replaceState(window.history.state, '', url);
}

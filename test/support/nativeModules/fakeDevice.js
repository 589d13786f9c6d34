// The state behind the fake native modules. Tests arrange it and assert on it; setup.js resets it
// before each test. Each fake follows its library's Swift and Kotlin source.

export const CACHE_DIRECTORY = 'file:///app/cache/';

export const fakeDevice = {};

export function resetFakeDevice() {
  const documentDirectory = 'file:///app/documents/';
  Object.assign(fakeDevice, {
    documentDirectory,
    /** Directory URIs, which end in a slash. */
    directories: new Set([documentDirectory, CACHE_DIRECTORY]),
    /** Bytes by file URI. */
    files: new Map(),
    /** AsyncStorage values by key. */
    items: new Map(),
    /** The largest write that succeeds. */
    availableDiskSpace: 10e9,
    /** Each is 'granted', 'limited' or 'denied'. */
    permissions: { gallery: 'granted', camera: 'granted', save: 'granted' },
    /** `{ bytes, width, height }`, an Error to reject with, or null to cancel. */
    nextPick: null,
    /** A pick that ended after Android killed the app. */
    pendingPick: null,
    /** `{ source, options }` of each picker launch. */
    pickerLaunches: [],
    /** The content of every image that is bundled with the app. */
    bundledAssetBytes: null,
    /** `{ width, height }` of each bitmap that was decoded from a file. */
    decodedSizes: [],
    unreleasedObjects: new Set(),
    /** The URIs that expo-image has copied to its disk cache. */
    imageCacheUris: new Set(),
    /** `{ uri, bytes }` */
    savedPhotos: [],
    /** `{ uri, bytes, mimeType }` */
    sharedFiles: [],
  });
}

export function createNativeError(code) {
  return Object.assign(new Error(`Native call rejected with code=${code}`), { code });
}

export function getPermissionResponse(permission) {
  const access = fakeDevice.permissions[permission];
  const granted = access !== 'denied';
  return {
    granted,
    status: granted ? 'granted' : 'denied',
    accessPrivileges: { granted: 'all', limited: 'limited', denied: 'none' }[access],
  };
}

export function readDeviceFile(uri) {
  if (!fakeDevice.files.has(uri)) throw new Error(`No file at uri=${uri}`);
  return new Uint8Array(fakeDevice.files.get(uri));
}

// The native side of expo-asset in a release build, where assets are inside the app package.

import { Platform } from 'react-native';
import { CACHE_DIRECTORY, createNativeError, fakeDevice } from './fakeDevice.js';

/** React Native derives asset URIs from this: drawable names on Android, bundle files on iOS. */
export const sourceCodeModule = {
  getConstants: () => ({
    scriptURL: Platform.select({
      android: 'assets://index.android.bundle',
      ios: 'file:///app/Pare.app/main.jsbundle',
    }),
  }),
};

export const assetModule = {
  async downloadAsync(uri, hash, type) {
    if (/^https?:/.test(uri)) throw createNativeError('ERR_UNABLE_TO_DOWNLOAD_ASSET');
    const localUri = uri.startsWith('file:')
      ? uri
      : `${CACHE_DIRECTORY}ExponentAsset-${hash}.${type}`;
    fakeDevice.files.set(localUri, fakeDevice.bundledAssetBytes);
    return localUri;
  },
};

import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { withStorageFullCheck } from './diskSpace.js';

/** Returns the bytes of an imported image file. Release builds read it from the app package. */
export async function readBundledAsset(assetModule) {
  // In an Android release, fromModule marks an image as downloaded although its localUri is only
  // a drawable resource name. A new Asset copies that resource to a file.
  const { name, type, hash, uri } = Asset.fromModule(assetModule);
  const asset = new Asset({ name, type, hash, uri });
  await withStorageFullCheck(() => asset.downloadAsync());
  return new File(asset.localUri).bytes();
}

import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { DENIAL_CODES } from '../../dev/services/faults.js';
import { assertImportableSize } from '../../src/services/assertImportableSize.js';
import { AppError, ErrorCode } from '../../src/utils/AppError.js';
import { injectStorageFaults } from './memoryFaults.js';
import { assertDiskSpace, createMemoryDisk, createMemoryStorage } from './memoryStorage.js';

/** An asset is `{ bytes }`, with the `width` and `height` that a picker reports if needed. */
async function normalizeImage(asset, maxSide) {
  assertImportableSize(asset);
  try {
    const png = await sharp(Buffer.from(asset.bytes))
      .autoOrient()
      .resize(maxSide, maxSide, { fit: 'inside', withoutEnlargement: true })
      .png()
      .toBuffer();
    return new Uint8Array(png);
  } catch (cause) {
    throw new AppError(ErrorCode.UNREADABLE_IMAGE, 'Cannot decode asset.bytes', { cause });
  }
}

/**
 * Returns in-memory services with the interface of src/services/device, and `controls` for the
 * test. To simulate a restart, pass the `controls.disk` of the previous instance.
 */
export function createMemoryServices({ disk = createMemoryDisk() } = {}) {
  const { storage, calls, failCall, killAtCall } = injectStorageFaults(createMemoryStorage(disk));

  const controls = {
    /** `{ items, files, isFull }` */
    disk,
    storageCalls: calls,
    failCall,
    killAtCall,
    /** Any of 'gallery', 'camera' and 'save'. `openSettings` clears it. */
    deniedPermissions: new Set(),
    /** The result of the next pick. Null cancels it. */
    nextPickedAsset: null,
    pendingAsset: null,
    /** Bytes by asset module. */
    bundledAssets: new Map(),
    /** Lists of `{ name, mimeType, bytes }`. */
    exportFiles: [],
    savedFiles: [],
    sharedFiles: [],
  };

  function assertPermission(permission) {
    if (controls.deniedPermissions.has(permission)) {
      throw new AppError(DENIAL_CODES[permission], `deniedPermissions has ${permission}`);
    }
  }

  function takeAsset(controlName) {
    const asset = controls[controlName];
    controls[controlName] = null;
    return asset;
  }

  const picker = {
    async pickImage(source) {
      assertPermission(source);
      return takeAsset('nextPickedAsset');
    },
    getPendingImage: async () => takeAsset('pendingAsset'),
  };

  async function readBundledAsset(assetModule) {
    if (controls.bundledAssets.has(assetModule)) return controls.bundledAssets.get(assetModule);
    throw new Error(`bundledAssets has no entry for assetModule=${assetModule}`);
  }

  const exportService = {
    async writeExportFile(file) {
      assertDiskSpace(disk);
      controls.exportFiles.push(file);
      return file;
    },
    async saveToPhotos(file) {
      assertPermission('save');
      assertDiskSpace(disk);
      controls.savedFiles.push(file);
    },
    async shareFile(file) {
      controls.sharedFiles.push(file);
    },
    async deleteExportFiles() {
      controls.exportFiles = [];
    },
  };

  return {
    storage,
    picker,
    images: { normalizeImage, readBundledAsset },
    exports: exportService,
    openSettings: async () => controls.deniedPermissions.clear(),
    createId: randomUUID,
    controls,
  };
}

import { pickPhoto, takePendingPhoto } from '../../src/services/photoPicking.js';
import { ErrorCode } from '../../src/utils/AppError.js';
import { createMemoryServices } from '../support/memoryServices.js';
import { mockConsoleWarn } from './store/storeHarness.js';

const ASSET = { bytes: Uint8Array.of(1) };
const NEW_PROJECT_PICK = { source: 'gallery', projectId: null };

let services;

/** Opens a camera that never returns, then relaunches with `pendingAsset` as its result. */
async function relaunchDuringPick(projectId, pendingAsset) {
  await new Promise((resolve) => {
    services.picker.pickImage = () => new Promise(() => resolve());
    pickPhoto(services, { source: 'camera', projectId });
  });
  services = createMemoryServices({ disk: services.controls.disk });
  services.controls.pendingAsset = pendingAsset;
}

mockConsoleWarn();

beforeEach(() => {
  services = createMemoryServices();
});

describe('pickPhoto', () => {
  test.each([
    ['the picked asset', ASSET],
    ['null when cancelled', null],
  ])('returns %s and leaves nothing stored', async (_, asset) => {
    services.controls.nextPickedAsset = asset;

    expect(await pickPhoto(services, NEW_PROJECT_PICK)).toBe(asset);
    expect(await services.storage.listKeys()).toEqual([]);
  });

  test('throws when access is denied and leaves nothing stored', async () => {
    services.controls.deniedPermissions.add('gallery');

    await expect(pickPhoto(services, NEW_PROJECT_PICK)).rejects.toMatchObject({
      code: ErrorCode.GALLERY_DENIED,
    });
    expect(await services.storage.listKeys()).toEqual([]);
  });

  test('works on a full disk', async () => {
    services.controls.disk.isFull = true;
    services.controls.nextPickedAsset = ASSET;

    expect(await pickPhoto(services, NEW_PROJECT_PICK)).toBe(ASSET);
  });
});

describe('takePendingPhoto', () => {
  test('returns null after a normal launch', async () => {
    expect(await takePendingPhoto(services)).toBeNull();
  });

  test.each([null, 'project-1'])(
    'returns the interrupted pick of projectId=%p',
    async (projectId) => {
      await relaunchDuringPick(projectId, ASSET);

      expect(await takePendingPhoto(services)).toEqual({ asset: ASSET, projectId });
    },
  );

  test('removes the stored target of an interrupted pick that was cancelled', async () => {
    await relaunchDuringPick('project-1', null);

    expect(await takePendingPhoto(services)).toBeNull();
    expect(await services.storage.listKeys()).toEqual([]);
  });

  test('assigns a photo without a stored target to a new project', async () => {
    services.controls.pendingAsset = ASSET;

    expect(await takePendingPhoto(services)).toEqual({ asset: ASSET, projectId: null });
  });
});

import { Linking, Platform } from 'react-native';
import { deviceServices } from '../../../src/services/device/index.js';
import { ErrorCode } from '../../../src/utils/AppError.js';
import {
  createNativeError,
  fakeDevice,
  readDeviceFile,
} from '../../support/nativeModules/fakeDevice.js';

const { picker } = deviceServices;
const PICK = { bytes: Uint8Array.of(1, 2, 3), width: 4, height: 3 };

describe.each([
  ['gallery', ErrorCode.GALLERY_DENIED],
  ['camera', ErrorCode.CAMERA_DENIED],
])('pickImage(%p)', (source, deniedCode) => {
  test('returns the picked asset', async () => {
    fakeDevice.nextPick = PICK;

    const asset = await picker.pickImage(source);

    expect(readDeviceFile(asset.uri)).toEqual(PICK.bytes);
  });

  test('asks for one unedited image at full quality', async () => {
    await picker.pickImage(source);

    expect(fakeDevice.pickerLaunches).toEqual([
      { source, options: { mediaTypes: ['images'], quality: 1, allowsEditing: false } },
    ]);
  });

  test('returns null when cancelled', async () => {
    expect(await picker.pickImage(source)).toBeNull();
  });

  test('throws without opening the picker when access is denied', async () => {
    fakeDevice.permissions[source] = 'denied';

    await expect(picker.pickImage(source)).rejects.toMatchObject({ code: deniedCode });
    expect(fakeDevice.pickerLaunches).toEqual([]);
  });

  test('throws STORAGE_FULL when the copy does not fit', async () => {
    fakeDevice.nextPick = PICK;
    fakeDevice.availableDiskSpace = 0;

    await expect(picker.pickImage(source)).rejects.toMatchObject({ code: ErrorCode.STORAGE_FULL });
  });
});

test('limited photo access opens the gallery', async () => {
  fakeDevice.permissions.gallery = 'limited';

  await picker.pickImage('gallery');

  expect(fakeDevice.pickerLaunches).toHaveLength(1);
});

test.each([
  ['ERR_USER_REJECTED_PERMISSIONS', ErrorCode.CAMERA_DENIED],
  ['ERR_FAILED_TO_READ_IMAGE', ErrorCode.UNREADABLE_IMAGE],
  ['ERR_FAILED_TO_PICK_MEDIA', 'ERR_FAILED_TO_PICK_MEDIA'],
])('the native error %s is thrown as %s', async (nativeCode, code) => {
  fakeDevice.nextPick = createNativeError(nativeCode);

  await expect(picker.pickImage('camera')).rejects.toMatchObject({ code });
});

test('getPendingImage returns null when no pick was interrupted', async () => {
  expect(await picker.getPendingImage()).toBeNull();
});

if (Platform.OS === 'android') {
  test('getPendingImage returns the photo that was taken while the app was killed', async () => {
    fakeDevice.pendingPick = PICK;

    const asset = await picker.getPendingImage();

    expect(readDeviceFile(asset.uri)).toEqual(PICK.bytes);
  });
}

test("openSettings opens the app's page in the system settings", async () => {
  await deviceServices.openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

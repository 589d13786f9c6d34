import { deviceServices } from '../../../src/services/device/index.js';
import { ErrorCode } from '../../../src/utils/AppError.js';
import { fakeDevice, readDeviceFile } from '../../support/nativeModules/fakeDevice.js';

const { writeExportFile, saveToPhotos, shareFile, deleteExportFiles } = deviceServices.exports;
const PNG_EXPORT = { name: 'Pare 1.png', mimeType: 'image/png', bytes: Uint8Array.of(1, 2, 3) };

test('writeExportFile keeps the file name', async () => {
  const { uri } = await writeExportFile(PNG_EXPORT);

  expect(uri).toMatch(/\/Pare%201\.png$/);
});

test('writeExportFile does not overwrite an earlier file of the same name', async () => {
  const earlierFile = await writeExportFile(PNG_EXPORT);

  await writeExportFile({ ...PNG_EXPORT, bytes: Uint8Array.of(9) });

  expect(readDeviceFile(earlierFile.uri)).toEqual(PNG_EXPORT.bytes);
});

test('writeExportFile throws STORAGE_FULL on a full disk', async () => {
  fakeDevice.availableDiskSpace = 1;

  await expect(writeExportFile(PNG_EXPORT)).rejects.toMatchObject({ code: ErrorCode.STORAGE_FULL });
});

test('saveToPhotos adds the unchanged bytes with write-only access', async () => {
  fakeDevice.permissions.gallery = 'denied';

  await saveToPhotos(await writeExportFile(PNG_EXPORT));

  expect(fakeDevice.savedPhotos).toMatchObject([{ bytes: PNG_EXPORT.bytes }]);
});

test('saveToPhotos throws SAVE_DENIED when access is denied', async () => {
  const file = await writeExportFile(PNG_EXPORT);
  fakeDevice.permissions.save = 'denied';

  await expect(saveToPhotos(file)).rejects.toMatchObject({ code: ErrorCode.SAVE_DENIED });
});

test('saveToPhotos throws STORAGE_FULL when the library copy does not fit', async () => {
  const file = await writeExportFile(PNG_EXPORT);
  fakeDevice.availableDiskSpace = 1;

  await expect(saveToPhotos(file)).rejects.toMatchObject({ code: ErrorCode.STORAGE_FULL });
});

test('shareFile passes the file and its MIME type without photo library access', async () => {
  fakeDevice.permissions.save = 'denied';

  await shareFile(await writeExportFile(PNG_EXPORT));

  expect(fakeDevice.sharedFiles).toMatchObject([
    { bytes: PNG_EXPORT.bytes, mimeType: 'image/png' },
  ]);
});

test('deleteExportFiles deletes only the export files', async () => {
  await deviceServices.storage.writeFile('kept.png', PNG_EXPORT.bytes);
  await writeExportFile(PNG_EXPORT);

  await deleteExportFiles();

  expect([...fakeDevice.files.keys()]).toEqual(['file:///app/documents/kept.png']);
});

test('deleteExportFiles resolves when nothing was exported', async () => {
  await expect(deleteExportFiles()).resolves.toBeUndefined();
});

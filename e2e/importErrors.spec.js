import { listStoredFiles, readStoredProjects, setFaults } from './support/device.js';
import { expect, test } from './support/fixtures.js';
import { WALL_PHOTO } from './support/photos.js';

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const UNREADABLE_FILES = [
  { name: 'empty.png', mimeType: 'image/png', buffer: Buffer.alloc(0) },
  { name: 'corrupt.png', mimeType: 'image/png', buffer: Buffer.concat([PNG_SIGNATURE], 500) },
  { name: 'text.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('This is not a photo.') },
];

async function expectEmptyHome(app) {
  await expect(app.getText('No projects yet — pick a photo to start')).toBeVisible();
  expect(await readStoredProjects(app.page)).toEqual([]);
  expect(await listStoredFiles(app.page)).toEqual([]);
}

for (const file of UNREADABLE_FILES) {
  test(`${file.name} is rejected and leaves nothing behind`, async ({ app }) => {
    await app.pickFile('Gallery', file);

    await expect(app.getText("This image can't be opened")).toBeVisible();
    await expectEmptyHome(app);
  });
}

test.describe('with a full disk', () => {
  test.use({ allowedWarnings: ['Failed to write pendingPick'] });

  test('an import is rejected and leaves nothing behind', async ({ app, page }) => {
    await setFaults(page, { disk: 'full' });

    await app.pickPhoto('Gallery', WALL_PHOTO);

    await expect(app.getText('Not enough storage')).toBeVisible();
    await expectEmptyHome(app);
  });
});

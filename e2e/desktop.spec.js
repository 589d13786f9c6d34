import { test as phoneTest } from './support/fixtures.js';
import { openEditorWithTool } from './support/flows.js';
import { SUBJECT_CENTER, SUBJECT_COLOR, WALL_COLOR, WALL_POINT } from './support/photos.js';

const DESKTOP_OPTIONS = {
  viewport: { width: 1000, height: 720 },
  hasTouch: false,
  isMobile: false,
};

const test = phoneTest.extend({
  page: async ({ browser }, runTest) => {
    const page = await browser.newPage(DESKTOP_OPTIONS);
    await runTest(page);
    await page.close();
  },
});

test('the mouse draws only while its button is down', async ({ app, page }) => {
  const canvas = await openEditorWithTool(app, 'Erase');
  const { toPagePoint } = await canvas.measureLayout();

  await page.mouse.move(...toPagePoint(WALL_POINT));
  await page.mouse.down();
  await page.mouse.move(...toPagePoint(SUBJECT_CENTER));
  await page.mouse.up();
  await page.mouse.move(...toPagePoint([280, 120]));

  await canvas.expectCheckerboard([100, 120]);
  await canvas.expectColor([260, 120], WALL_COLOR);
});

test('the wheel zooms about the pointer', async ({ app, page }) => {
  const canvas = await openEditorWithTool(app, 'Erase');
  const { toPagePoint } = await canvas.measureLayout();
  const subjectLeftEdge = [100, 120];

  await page.mouse.move(...toPagePoint(subjectLeftEdge));
  await page.mouse.wheel(0, -500);

  await canvas.expectColor([300, 120], SUBJECT_COLOR);
  await canvas.expectColor([104, 120], SUBJECT_COLOR);
  await canvas.expectColor([96, 120], WALL_COLOR);
});

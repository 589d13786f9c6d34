// Operates the app's controls by their accessible names.

import { readFile } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect } from '@playwright/test';
import sharp from 'sharp';
import { decodeFile } from '../../test/support/decodeFile.js';
import { encodePhoto } from './photos.js';
import { createTouchscreen } from './touchscreen.js';
import { waitUntilIdle } from './waitUntilIdle.js';

/** The app ignores a second tap on Gallery, Camera, Save or Share within this interval. */
const DOUBLE_TAP_INTERVAL_MS = 500;
const SLIDER_THUMB_SIZE = 20;

/** Returns the page position at the given fractions of the locator's width and height. */
export async function locatePoint(locator, [xFraction, yFraction] = [0.5, 0.5]) {
  const { x, y, width, height } = await locator.boundingBox();
  return [x + width * xFraction, y + height * yFraction];
}

async function locateSliderValue(slider, value) {
  const min = Number(await slider.getAttribute('aria-valuemin'));
  const max = Number(await slider.getAttribute('aria-valuemax'));
  const fraction = (value - min) / (max - min);
  const [x, y] = await locatePoint(slider, [fraction, 0.5]);
  return [x + (0.5 - fraction) * SLIDER_THUMB_SIZE, y];
}

async function readDownload(download) {
  const bytes = await readFile(await download.path());
  const { format } = await sharp(bytes).metadata();
  return { name: download.suggestedFilename(), bytes, format, bitmap: await decodeFile(bytes) };
}

export async function createAppDriver(page) {
  const touchscreen = await createTouchscreen(page);
  const hasTouch = await page.evaluate(() => navigator.maxTouchPoints > 0);
  const lastPressTimes = new Map();

  const getControl = (name) => page.getByLabel(name, { exact: true }).filter({ visible: true });
  const getText = (text) => page.getByText(text, { exact: true }).filter({ visible: true });
  const getHeading = (name) => page.getByRole('heading', { name, exact: true });
  const getSlider = (name) => page.getByRole('slider', { name, exact: true });
  const projectCards = page.getByTestId('project-card');

  /** Loads the app. Like a restart on a phone, a second call keeps only what is stored. */
  async function launchApp() {
    await page.goto('/');
    await getControl('Gallery').waitFor();
  }

  async function waitForElement(locator) {
    await locator.waitFor();
    await waitUntilIdle(page);
  }

  async function pressLocator(locator) {
    await (hasTouch ? locator.tap() : locator.click());
    await waitUntilIdle(page);
  }

  /** Presses each named control in turn. Two presses of one control never form a double tap. */
  async function pressControls(...names) {
    for (const name of names) {
      const elapsedMs = Date.now() - (lastPressTimes.get(name) ?? 0);
      if (elapsedMs < DOUBLE_TAP_INTERVAL_MS) await sleep(DOUBLE_TAP_INTERVAL_MS - elapsedMs);
      await pressLocator(getControl(name));
      lastPressTimes.set(name, Date.now());
    }
  }

  async function setSlider(name, value) {
    const slider = getSlider(name);
    const currentValue = Number(await slider.getAttribute('aria-valuenow'));
    await touchscreen.pressFingers([await locateSliderValue(slider, currentValue)]);
    await touchscreen.moveFingers([await locateSliderValue(slider, value)]);
    await touchscreen.liftFingers();
    await expect(slider).toHaveAttribute('aria-valuenow', String(value));
  }

  /** Presses the control and returns the next page event of type `eventName`. */
  async function pressForEvent(controlName, eventName) {
    const [event] = await Promise.all([page.waitForEvent(eventName), pressControls(controlName)]);
    return event;
  }

  /** `file` is a path or `{ name, mimeType, buffer }`. */
  async function pickFile(controlName, file) {
    const chooser = await pressForEvent(controlName, 'filechooser');
    await chooser.setFiles(file);
    await waitUntilIdle(page);
  }

  async function cancelPick(controlName) {
    const chooser = await pressForEvent(controlName, 'filechooser');
    await chooser.element().dispatchEvent('cancel');
    await waitUntilIdle(page);
  }

  async function longPressProject(index = 0) {
    await touchscreen.pressFingers([await locatePoint(projectCards.nth(index))]);
    await page.getByRole('alertdialog').waitFor();
    await touchscreen.liftFingers();
    await waitUntilIdle(page);
  }

  return {
    page,
    touchscreen,
    projectCards,
    getControl,
    getText,
    getHeading,
    getSlider,
    launchApp,
    waitForElement,
    pressControls,
    setSlider,
    pickFile,
    cancelPick,
    longPressProject,
    pickPhoto: async (controlName, photo) => pickFile(controlName, await encodePhoto(photo)),
    openProject: (index = 0) => pressLocator(projectCards.nth(index)),
    /** Returns the saved file as `{ name, bytes, format, bitmap }`. */
    saveToPhotos: async () => readDownload(await pressForEvent('Save to Photos', 'download')),
  };
}

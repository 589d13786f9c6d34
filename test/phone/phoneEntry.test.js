import { launchApp, createPick, openEditor, pressControl, tapCanvas } from './support/phoneApp.js';
import { Skia } from '@shopify/react-native-skia';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Linking, Platform } from 'react-native';
import { getPixel } from '../support/bitmaps.js';
import { decodeFile } from '../support/decodeFile.js';
import { fakeDevice } from '../support/nativeModules/fakeDevice.js';
import { ERASED, SQUARE, WALL_POINT } from '../support/squarePhoto.js';

function readStoredProject() {
  const [projectId] = JSON.parse(fakeDevice.items.get('projectIndex'));
  return JSON.parse(fakeDevice.items.get(`project:${projectId}`));
}

async function readStoredMaskCorner() {
  const maskBytes = fakeDevice.files.get(
    fakeDevice.documentDirectory + readStoredProject().maskUri,
  );
  return getPixel(await decodeFile(maskBytes), 0, 0)[0];
}

test('a photo goes from Home to a transparent PNG in the photo library', async () => {
  await openEditor();
  await tapCanvas(WALL_POINT);
  await pressControl('Next');
  await pressControl('Next');

  await pressControl('Save to Photos');

  await screen.findByText('Saved');
  const saved = await decodeFile(fakeDevice.savedPhotos[0].bytes);
  expect([getPixel(saved, 0, 0), getPixel(saved, 50, 40)]).toEqual([ERASED, SQUARE]);
});

test('a bundled background is shared as a JPEG', async () => {
  fakeDevice.bundledAssetBytes = createPick().bytes;
  await openEditor();
  await pressControl('Next');
  await pressControl('Bundled');
  await pressControl('Next');

  await pressControl('Share');

  expect(fakeDevice.sharedFiles).toMatchObject([{ mimeType: 'image/jpeg' }]);
});

test('leaving the foreground stores an edit at once', async () => {
  await openEditor();
  await tapCanvas(WALL_POINT);

  await act(async () => {
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background'));
  });

  expect(await readStoredMaskCorner()).toBe(0);
});

test('the second tap of a double tap on a button does not edit the photo', async () => {
  await openEditor();
  const now = jest.spyOn(performance, 'now').mockReturnValue(0);
  fireEvent(screen.getByLabelText('Magic Tap'), 'pressOut', {
    nativeEvent: { pageX: 40, pageY: 90 },
  });

  await tapCanvas({ ...WALL_POINT, absoluteX: 44, absoluteY: 92 });

  now.mockRestore();
  expect(screen.getByLabelText('Undo')).toBeDisabled();
});

test('Open Settings opens the system settings after a denial', async () => {
  fakeDevice.permissions.camera = 'denied';
  await launchApp();
  await pressControl('Camera');

  await pressControl('Open Settings');

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('a screen reader can delete a project', async () => {
  await openEditor();
  await pressControl('Back');

  fireEvent(await screen.findByTestId('project-card'), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await pressControl('Delete');

  expect(await screen.findByText('No projects yet — pick a photo to start')).toBeOnTheScreen();
});

test('a screen reader can adjust a slider', async () => {
  await openEditor();
  await pressControl('Settings');
  const slider = await screen.findByRole('adjustable', { name: 'Intensity' });

  fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(slider).toHaveAccessibilityValue({ now: 35 });
});

describe('an unexpected error while drawing', () => {
  const spies = [];

  beforeEach(async () => {
    await openEditor();
    spies.push(jest.spyOn(console, 'error').mockImplementation());
    const tapping = tapCanvas(WALL_POINT);
    spies.push(
      jest.spyOn(Skia, 'PictureRecorder').mockImplementation(() => {
        throw new Error('Injected fault in PictureRecorder');
      }),
    );
    await tapping;
    await screen.findByText(/^Your work is saved/);
  });

  afterEach(() => spies.splice(0).forEach((spy) => spy.mockRestore()));

  test('stores the latest edit', async () => {
    expect(await readStoredMaskCorner()).toBe(0);
  });

  test('leads back to Home', async () => {
    await pressControl('Go to Home');

    expect(await screen.findByTestId('project-card')).toBeOnTheScreen();
  });
});

if (Platform.OS === 'android') {
  test('the back button closes a sheet and stays in the Editor', async () => {
    await openEditor();
    await pressControl('Settings');

    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

    await waitFor(() => expect(screen.queryByLabelText('Brush size')).not.toBeOnTheScreen());
    expect(screen.getByLabelText('Magic Tap')).toBeOnTheScreen();
  });

  test('a photo taken while the app was killed starts a project', async () => {
    fakeDevice.pendingPick = createPick();

    await launchApp();

    expect(await screen.findByLabelText('Redo path')).toBeOnTheScreen();
  });

  test('a background taken while the app was killed reaches its project', async () => {
    await openEditor();
    screen.unmount();
    fakeDevice.items.set('pendingPick', JSON.stringify({ projectId: readStoredProject().id }));
    fakeDevice.pendingPick = createPick();

    await launchApp();

    expect(await screen.findByLabelText('Reset position')).toBeOnTheScreen();
  });
}

// Drives the real phone entry, with only the native modules faked.

import 'react-native-gesture-handler/jestSetup';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { encodeBitmap } from '../../../src/render/codecs.js';
import { fakeDevice } from '../../support/nativeModules/fakeDevice.js';
import { drawSquarePhoto } from '../../support/squarePhoto.js';
import { loadOnUiRuntime } from './uiRuntime.js';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 60_000 });

// The app runs on real timers, so it also updates outside act().
beforeEach(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../../../index.js');
const [, getRootComponent] = registerComponent.mock.lastCall;
const PhoneApp = getRootComponent();

export function createPick(photo = drawSquarePhoto()) {
  return { bytes: encodeBitmap(photo), width: photo.width, height: photo.height };
}

export async function launchApp() {
  render(<PhoneApp />);
  await screen.findByText('Pare', { includeHiddenElements: true });
}

/** Presses the control and waits for any blocking task that it starts. */
export async function pressControl(label) {
  const control = await screen.findByLabelText(label);
  await act(async () => fireEvent.press(control));
  await waitFor(() => expect(screen.queryByText(/…$/)).not.toBeOnTheScreen());
}

/** Opens the square photo in the Editor, on a canvas of the photo's own size. */
export async function openEditor() {
  await launchApp();
  fakeDevice.nextPick = createPick();
  await pressControl('Gallery');
  await pressControl('Skip');
  const layout = { x: 0, y: 0, width: 100, height: 80 };
  fireEvent(await screen.findByTestId('photo-canvas'), 'layout', { nativeEvent: { layout } });
}

export async function tapCanvas(point) {
  const canvas = screen.getByTestId('photo-canvas');
  const { handlers } = canvas.findByType(GestureDetector).props.gesture;
  const manager = { activate: jest.fn(), end: jest.fn() };
  const changedTouches = [{ id: 0, ...point }];
  await act(async () => {
    loadOnUiRuntime(handlers.onTouchesDown)({ changedTouches, numberOfTouches: 1 }, manager);
    loadOnUiRuntime(handlers.onTouchesMove)({ changedTouches, numberOfTouches: 1 }, manager);
    loadOnUiRuntime(handlers.onTouchesUp)({ changedTouches, numberOfTouches: 0 }, manager);
    loadOnUiRuntime(handlers.onTouchesCancelled)({ changedTouches: [] }, manager);
  });
}

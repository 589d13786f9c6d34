// The browser entry: runs the app with stand-ins for the device.

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { registerRootComponent } from 'expo';
import { ignoreBackButtonListeners } from './input/backButton.js';
import { suppressFlings } from './input/flingSuppression.js';
import { emulatePinchWithWheel } from './input/wheelPinch.js';

async function startApp() {
  await LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` });
  // Skia binds to CanvasKit when it is first evaluated, so the app must be loaded after it.
  const { default: App } = require('../App.js');
  const { createBrowserServices } = require('./services/index.js');

  ignoreBackButtonListeners();
  emulatePinchWithWheel();
  suppressFlings();
  const services = createBrowserServices();
  registerRootComponent(() => <App services={services} />);
}

startApp();

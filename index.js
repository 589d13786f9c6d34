// The phone entry: runs the app on the real device services.

import { registerRootComponent } from 'expo';
import App from './App.js';
import { deviceServices } from './src/services/device/index.js';

function PhoneApp() {
  return <App services={deviceServices} />;
}

registerRootComponent(PhoneApp);

// Jest setup for the ios and android projects. It replaces only the native modules, so each
// library's own JavaScript runs, as in a release build.

import { randomUUID } from 'node:crypto';
import { NativeModules } from 'react-native';
import { asyncStorageModule } from './asyncStorage.js';
import { assetModule, sourceCodeModule } from './bundledAssets.js';
import { mediaLibraryModule, sharingModule } from './exportTargets.js';
import { resetFakeDevice } from './fakeDevice.js';
import { fileSystemModule } from './fileSystem.js';
import { imagePickerModule } from './imagePicker.js';
import { imageManipulatorModule, imageModule } from './images.js';
import { installNativeSkiaColorSpaces } from './skiaColorSpaces.js';

// Null marks a module that jest-expo mocks and a release build of this app does not have.
const EXPO_MODULES = {
  ExpoAsset: assetModule,
  ExpoCrypto: { randomUUID },
  ExpoGo: null,
  ExpoImage: imageModule,
  ExpoImageManipulator: imageManipulatorModule,
  ExpoMediaLibraryNext: mediaLibraryModule,
  ExponentImagePicker: imagePickerModule,
  ExpoObserve: null,
  ExpoSharing: sharingModule,
  ExpoUpdates: null,
  FileSystem: fileSystemModule,
};

const REACT_NATIVE_MODULES = { RNCAsyncStorage: asyncStorageModule, SourceCode: sourceCodeModule };

function installExpoModules() {
  const core = jest.requireMock('expo-modules-core');
  const requireDefaultMock = core.requireOptionalNativeModule;
  core.requireOptionalNativeModule = (name) =>
    name in EXPO_MODULES ? EXPO_MODULES[name] : requireDefaultMock(name);
  core.requireNativeModule = (name) => {
    const nativeModule = core.requireOptionalNativeModule(name);
    if (!nativeModule) throw new Error(`No native module with name=${name}`);
    return nativeModule;
  };
}

function installReactNativeModules() {
  for (const [name, value] of Object.entries(REACT_NATIVE_MODULES)) {
    Object.defineProperty(NativeModules, name, { value, configurable: true });
  }
}

installExpoModules();
installReactNativeModules();
installNativeSkiaColorSpaces();
beforeEach(resetFakeDevice);

// Generates the parts of a phone build that need no platform SDK, and reads them back.

import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import configPlugins from 'expo/config-plugins.js';
import plist from 'plist';

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];

const { readAndroidManifestAsync } = configPlugins.AndroidConfig.Manifest;

function runExpo(args, workingDirectory) {
  execFileSync('npx', ['expo', ...args], {
    cwd: workingDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function readJson(directory, name) {
  return JSON.parse(readFileSync(path.join(directory, name), 'utf8'));
}

/** Exports the Hermes bundles and returns each one's source list as `{ ios, android }`. */
export function exportBundles(outputDirectory) {
  runExpo(
    ['export', '-p', 'ios', '-p', 'android', '--source-maps', '--output-dir', outputDirectory],
    PROJECT_DIRECTORY,
  );
  const { ios, android } = readJson(outputDirectory, 'metadata.json').fileMetadata;
  const readSources = ({ bundle }) => readJson(outputDirectory, `${bundle}.map`).sources;
  return { ios: readSources(ios), android: readSources(android) };
}

function readLibraryManifests() {
  const packagePaths = Object.keys(readJson(PROJECT_DIRECTORY, 'package-lock.json').packages);
  return Promise.all(
    packagePaths
      .map((packagePath) =>
        path.join(PROJECT_DIRECTORY, packagePath, 'android/src/main/AndroidManifest.xml'),
      )
      .filter((manifestPath) => existsSync(manifestPath))
      .map((manifestPath) => readAndroidManifestAsync(manifestPath)),
  );
}

/** Runs prebuild on a copy of the app config and returns the parsed Info.plist and manifests. */
export async function generateNativeConfig(outputDirectory) {
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_DIRECTORY, name), path.join(outputDirectory, name), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
  );
  runExpo(['prebuild', '--no-install'], outputDirectory);

  const readAppManifest = (sourceSet) =>
    readAndroidManifestAsync(
      path.join(outputDirectory, 'android/app/src', sourceSet, 'AndroidManifest.xml'),
    );
  return {
    infoPlist: plist.parse(readFileSync(path.join(outputDirectory, 'ios/Pare/Info.plist'), 'utf8')),
    manifests: {
      libraryManifests: await readLibraryManifests(),
      mainManifest: await readAppManifest('main'),
      debugManifest: await readAppManifest('debug'),
    },
  };
}

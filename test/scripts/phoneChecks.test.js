import { findBundleProblems } from '../../scripts/phone/findBundleProblems.js';
import {
  findInfoPlistProblems,
  findManifestProblems,
} from '../../scripts/phone/findNativeConfigProblems.js';

describe('findBundleProblems', () => {
  const sources = ['/index.js', '/App.js', '/src/services/device/index.js'];

  test("accepts a package's own dev directory", () => {
    expect(findBundleProblems([...sources, '/node_modules/library/dev/index.js'])).toEqual([]);
  });

  test.each(['/dev/services/faults.js', '/test/support/bitmaps.js'])('reports %s', (source) => {
    expect(findBundleProblems([...sources, source])).toEqual([`${source} must not be bundled`]);
  });

  test('reports a bundle without the device services', () => {
    expect(findBundleProblems(['/index.js', '/App.js'])).toEqual([
      '/src/services/device/index.js is missing',
    ]);
  });
});

describe('findInfoPlistProblems', () => {
  const infoPlist = {
    NSCameraUsageDescription: 'Pare takes photos.',
    NSPhotoLibraryAddUsageDescription: 'Pare saves photos.',
    NSPhotoLibraryUsageDescription: 'Pare opens photos.',
    RCTAsyncStorageExcludeFromBackup: false,
  };

  test('accepts camera and photo texts', () => {
    expect(findInfoPlistProblems(infoPlist)).toEqual([]);
  });

  test.each([
    ['NSMicrophoneUsageDescription', 'Pare records sound.'],
    ['NSCameraUsageDescription', 'Allow $(PRODUCT_NAME) to access your camera'],
    ['RCTAsyncStorageExcludeFromBackup', undefined],
  ])('reports %s=%p', (key, value) => {
    expect(findInfoPlistProblems({ ...infoPlist, [key]: value })).toEqual([
      expect.stringContaining(key),
    ]);
  });

  test('reports a missing text', () => {
    const { NSCameraUsageDescription, ...incompletePlist } = infoPlist;

    expect(findInfoPlistProblems(incompletePlist)).toEqual(['NSCameraUsageDescription is missing']);
  });
});

describe('findManifestProblems', () => {
  /** `mergeRules` maps each permission to its tools:node value. */
  function createManifest(mergeRules) {
    const elements = Object.entries(mergeRules).map(([name, rule]) => ({
      $: { 'android:name': `android.permission.${name}`, 'tools:node': rule },
    }));
    return { manifest: { 'uses-permission': elements } };
  }

  const manifests = {
    libraryManifests: [
      createManifest({
        INTERNET: 'merge',
        READ_EXTERNAL_STORAGE: 'merge',
        WRITE_EXTERNAL_STORAGE: 'merge',
      }),
    ],
    mainManifest: createManifest({ CAMERA: 'merge', INTERNET: 'remove' }),
    debugManifest: createManifest({ INTERNET: 'replace' }),
  };

  test('accepts INTERNET in the debug build only', () => {
    expect(findManifestProblems(manifests)).toEqual([]);
  });

  test.each(['RECORD_AUDIO', 'READ_MEDIA_IMAGES'])('reports %s from a library', (name) => {
    const libraryManifests = [...manifests.libraryManifests, createManifest({ [name]: 'merge' })];

    expect(findManifestProblems({ ...manifests, libraryManifests })).toEqual([
      `android.permission.${name} is not allowed`,
    ]);
  });

  test.each([
    ['INTERNET is not allowed', { mainManifest: createManifest({ CAMERA: 'merge' }) }],
    ['CAMERA is missing', { mainManifest: createManifest({ INTERNET: 'remove' }) }],
    ['INTERNET is missing in the debug build', { debugManifest: createManifest({}) }],
  ])('reports that %s', (problem, overrides) => {
    expect(findManifestProblems({ ...manifests, ...overrides })).toEqual([
      `android.permission.${problem}`,
    ]);
  });
});

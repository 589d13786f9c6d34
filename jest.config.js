// Packages that publish untranspiled ES modules or Flow syntax.
const TRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/react-native-skia',
];

// The largest of them that have no Flow syntax.
const ESBUILD_PATHS = [
  '@react-navigation',
  '@shopify/react-native-skia/lib',
  'react-native-gesture-handler/src',
  'react-native-paper',
  'react-native-reanimated',
  'react-native-svg',
];

// Runs React Native code with real Skia pixels (CanvasKit).
const skiaProject = {
  testEnvironment: '@shopify/react-native-skia/jestEnv.js',
  setupFilesAfterEnv: ['@shopify/react-native-skia/jestSetup.js'],
  resolver: 'react-native-worklets/jest/resolver',
  transform: {
    [`/node_modules/(${ESBUILD_PATHS.join('|')})/.+\\.(js|tsx?)$`]:
      '<rootDir>/test/support/esbuildTransform.cjs',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSPILED_PACKAGES.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
};

// Runs the phone code with only the native modules faked.
function createPhoneProject(platform) {
  return {
    ...skiaProject,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    setupFilesAfterEnv: [
      ...skiaProject.setupFilesAfterEnv,
      '<rootDir>/test/support/nativeModules/setup.js',
    ],
    moduleNameMapper: { '\\.(jpg|png|webp)$': '<rootDir>/test/support/nativeModules/assetId.cjs' },
    testMatch: ['<rootDir>/test/{services/device,phone}/**/*.test.js'],
  };
}

export default {
  testTimeout: 120_000,
  // The default leaves one core idle, which halves the speed on a two-core machine.
  maxWorkers: '100%',
  projects: [
    {
      displayName: 'engine',
      // Looking up a global through Jest's sandbox is slow in pixel loops.
      sandboxInjectedGlobals: ['Math'],
      testMatch: ['<rootDir>/test/{engine,utils}/**/*.test.js'],
    },
    {
      ...skiaProject,
      displayName: 'app',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/test/{render,services,constants,scripts}/**/*.test.js'],
      testPathIgnorePatterns: ['<rootDir>/test/services/device/'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};

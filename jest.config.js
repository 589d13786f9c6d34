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

// Runs React Native code with real Skia pixels (CanvasKit).
const skiaProject = {
  testEnvironment: '@shopify/react-native-skia/jestEnv.js',
  setupFilesAfterEnv: ['@shopify/react-native-skia/jestSetup.js'],
  resolver: 'react-native-worklets/jest/resolver',
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSPILED_PACKAGES.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
};

export default {
  testTimeout: 60_000,
  projects: [
    { displayName: 'engine', testMatch: ['<rootDir>/test/{engine,utils}/**/*.test.js'] },
    {
      ...skiaProject,
      displayName: 'app',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/test/{render,services,constants,scripts}/**/*.test.js'],
    },
  ],
};

import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

// A directory of src/ may import only from itself and from the directories after it.
const LAYERS = [
  'screens',
  'components',
  'hooks',
  'context',
  'services',
  'render',
  'engine',
  'utils',
  'i18n',
  'constants',
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((higherLayer) => `./src/${higherLayer}`),
}));

// Packages that reach the device. Only src/services/device may import them.
const DEVICE_PACKAGES = [
  '@react-native-async-storage/async-storage',
  'expo-asset',
  'expo-crypto',
  'expo-file-system',
  'expo-image',
  'expo-image-manipulator',
  'expo-image-picker',
  'expo-linking',
  'expo-media-library',
  'expo-sharing',
];

// Browser globals that React Native also defines.
const REACT_NATIVE_GLOBALS = [
  'cancelAnimationFrame',
  'clearInterval',
  'clearTimeout',
  'console',
  'performance',
  'requestAnimationFrame',
  'setInterval',
  'setTimeout',
];

const browserOnlyGlobals = Object.keys(globals.browser).filter(
  (name) => !REACT_NATIVE_GLOBALS.includes(name),
);

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'android/', 'ios/', 'bench/output/', 'test-results/']),
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-empty': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            {
              target: ['./src', './App.js', './index.js'],
              from: ['./dev', './test', './e2e', './bench', './scripts'],
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**', 'App.js', 'index.js'],
    rules: { 'no-restricted-globals': ['error', ...browserOnlyGlobals] },
  },
  {
    files: ['src/**', 'App.js'],
    ignores: ['src/services/device/**'],
    rules: {
      'no-restricted-imports': ['error', { paths: DEVICE_PACKAGES, patterns: ['**/device/*'] }],
    },
  },
  {
    files: ['src/engine/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^[^.]', message: 'The engine must run without packages.' }] },
      ],
    },
  },
  {
    files: ['{test,e2e,bench,scripts,plugins}/**', '**/*.config.{js,cjs}'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
]);

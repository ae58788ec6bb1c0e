const fs = require('node:fs');
const path = require('node:path');

/** A layer may import only the layers after it. */
const LAYERS = [
  'navigation',
  'screens',
  'features',
  'components',
  'hooks',
  'store',
  'services',
  'storage',
  'core',
  'types',
  'theme',
];

const DEVICE_LIBRARIES = [
  '@adrianso/react-native-device-brightness',
  '@react-native-async-storage/async-storage',
  '@sayem314/react-native-keep-awake',
  '@shopify/react-native-skia',
  'react-native-device-info',
  'react-native-fs',
  'react-native-linear-gradient',
  'react-native-permissions',
  'react-native-sensors',
  'react-native-share',
  'react-native-sqlite-storage',
  'react-native-vision-camera',
  'react-native-vision-camera-face-detector',
];

const featureNames = fs
  .readdirSync(path.join(__dirname, 'src/features'), { withFileTypes: true })
  .filter(entry => entry.isDirectory())
  .map(entry => entry.name);

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `src/${layer}`,
    from: LAYERS.slice(0, index + 1).map(upperLayer => `src/${upperLayer}`),
    message: 'Imports run downwards through the layers.',
  })),
  ...featureNames.map(featureName => ({
    target: `src/features/${featureName}`,
    from: 'src/features',
    except: [`./${featureName}`],
    message: 'A feature imports no other feature.',
  })),
  {
    target: 'src',
    from: ['dev', 'test', 'bench'],
    message: 'The app imports no development code.',
  },
];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['android/', 'ios/', 'coverage/', 'screenshots/'],
  settings: { 'import/resolver': { node: { extensions: ['.ts', '.tsx'] } } },
  rules: {
    'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
      },
    },
    {
      files: ['*.mjs'],
      env: { node: true, browser: true, es2022: true },
      parserOptions: { sourceType: 'module', ecmaVersion: 'latest' },
    },
    { files: ['test/**', 'bench/**'], env: { jest: true, node: true } },
    {
      files: ['src/**', 'dev/**'],
      excludedFiles: ['*.test.ts', '*.test.tsx', '*.html'],
      rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
    },
    {
      files: ['src/**'],
      excludedFiles: ['*.test.ts', '*.test.tsx'],
      rules: {
        'import/no-restricted-paths': ['error', { zones: importZones }],
      },
    },
    {
      files: ['src/**'],
      excludedFiles: ['src/services/native/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          { paths: DEVICE_LIBRARIES, patterns: ['**/services/native/*'] },
        ],
      },
    },
    {
      files: ['src/**/core/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {
            paths: DEVICE_LIBRARIES,
            patterns: ['react', 'react-*', '@react-*/*', '**/ui/*', '**/theme'],
          },
        ],
      },
    },
  ],
};

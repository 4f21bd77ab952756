const TEST_FILES = ['**/*.test.*', '**/*.spec.*'];

const TOOLING_IMPORTS = {
  group: ['**/dev/**', '**/test/**', '**/bench/**'],
  message: 'Product code must not import from dev/, test/ or bench/.',
};
const SERVER_IMPORTS = {
  group: ['**/server/src/**', '@orilla/server'],
  message: 'Code that the server shares belongs in @orilla/contract.',
};
const CONSOLE_IMPORTS = {
  group: ['**/console/src/**', '@orilla/console'],
  message: 'Code that the console shares belongs in @orilla/contract.',
};
const APP_IMPORTS = {
  group: ['../**/src/**', 'react-native', 'react-native-*'],
  message: 'Code that the app shares belongs in @orilla/contract.',
};
const NATIVE_IMPORTS = {
  group: [
    '**/services/native/**',
    '@bugsnag/react-native',
    '@react-native-community/datetimepicker',
    '@react-native-community/geolocation',
    'react-native-config',
    'react-native-device-info',
    'react-native-file-access',
    'react-native-image-crop-picker',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-linear-gradient',
    'react-native-permissions',
    'react-native-share',
    'react-native-view-shot',
    'react-native-vision-camera',
    'react-native-vision-camera-barcode-scanner',
    'react-native-webview',
  ],
  message: 'Native-only libraries are reached through DeviceServices.',
};

const DATE_FNS_INDEX_IMPORT = {
  name: 'date-fns',
  message: 'Metro does no tree shaking: import from date-fns/<function>.',
};

function restrictImports(files, patterns, paths = []) {
  return {
    files,
    excludedFiles: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns, paths }] },
  };
}

const APP_RESTRICTIONS = [TOOLING_IMPORTS, SERVER_IMPORTS, CONSOLE_IMPORTS];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['dist', 'android', 'ios', '.cache', 'test-results'],
  overrides: [
    {
      files: ['*.ts', '*.mts', '*.tsx'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        'no-void': ['error', { allowAsStatement: true }],
      },
    },
    {
      files: [
        'server/**',
        'dev/**',
        'test/**',
        'bench/**',
        'scripts/**',
        '*.config.*',
      ],
      env: { node: true, es2022: true },
    },
    restrictImports(
      ['App.tsx', 'src/**'],
      [...APP_RESTRICTIONS, NATIVE_IMPORTS],
      [DATE_FNS_INDEX_IMPORT],
    ),
    restrictImports(['src/services/native/**'], APP_RESTRICTIONS),
    restrictImports(
      ['server/src/**'],
      [TOOLING_IMPORTS, APP_IMPORTS, CONSOLE_IMPORTS],
    ),
    restrictImports(
      ['console/src/**'],
      [TOOLING_IMPORTS, APP_IMPORTS, SERVER_IMPORTS],
    ),
    restrictImports(
      ['contract/src/**'],
      [TOOLING_IMPORTS, APP_IMPORTS, SERVER_IMPORTS, CONSOLE_IMPORTS],
    ),
  ],
};

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// Each layer may import only from the layers after it.
const LAYERS = ['navigation', 'components', 'hooks', 'services', 'storage', 'domain', 'utils'];
const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

const DEVICE_MODULES = [
  'expo-background-task',
  'expo-calendar',
  'expo-constants',
  'expo-contacts',
  'expo-crypto',
  'expo-file-system',
  'expo-haptics',
  'expo-local-authentication',
  'expo-localization',
  'expo-location',
  'expo-notifications',
  'expo-quick-actions',
  'expo-screen-capture',
  'expo-secure-store',
  'expo-sharing',
  'expo-speech-recognition',
  'expo-sqlite',
  'expo-task-manager',
  'expo-widgets',
  'react-native-android-widget',
  'react-native-health-connect',
  'react-native-notify-kit',
  'react-native-watch-connectivity',
  '@kingstinct/*',
  '@react-native-ai/*',
  '@react-native-async-storage/*',
];

const outsideSource = {
  regex: '^(\\.\\./)+(dev|test|tools|e2e)/',
  message: 'src never imports dev tooling.',
};
const platformAccess = [
  { regex: '^(\\./|(\\.\\./)+)platform/', message: 'Only entry points import src/platform.' },
  {
    group: DEVICE_MODULES,
    message: 'Device modules are imported in src/platform only; use a member of Services.',
  },
];
const userInterface = {
  regex: '^(react|react-native|react-i18next|expo|@react-navigation/.*|@tanstack/react-query)$',
  message: 'This layer also runs headless and in Node, so it imports no UI library.',
};

function restrictImports(files, patterns) {
  return { files, ignores: TEST_FILES, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

function restrictLayer(layer, index) {
  const higherLayers = LAYERS.slice(0, index).map((name) => ({
    regex: `^(\\.\\./)+${name}/`,
    message: `${layer} must not import from ${name}.`,
  }));
  const isHeadless = index >= LAYERS.indexOf('services');
  return restrictImports(
    [`src/${layer}/**`],
    [outsideSource, ...platformAccess, ...higherLayers, ...(isHeadless ? [userInterface] : [])],
  );
}

// Node provides these, so tests would pass, but Hermes does not.
const missingOnHermes = [
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Locale', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { property: 'toSorted' },
  { property: 'formatRange' },
  { property: 'formatToParts' },
].map((restriction) => ({ ...restriction, message: 'Not available on Hermes.' }));

const restrictedSyntax = [
  { selector: 'Literal[regex.flags=/v/]', message: 'Hermes has no regex v flag.' },
  { selector: "ImportDeclaration[source.value='dayjs/plugin/timezone']", message: 'Incorrect on Hermes.' },
  { selector: "Identifier[name='__DEV__']", message: 'The dev entry hands stand-ins in.' },
];
const ambientClock = [
  "NewExpression[callee.name='Date'][arguments.length=0]",
  "CallExpression[callee.object.name='Date'][callee.property.name='now']",
  "CallExpression[callee.name='dayjs'][arguments.length=0]",
].map((selector) => ({ selector, message: 'Read the time from context.now or services.getNow().' }));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/.build', 'dev/public', 'ios', 'android', 'tv/ios']),
  expoConfig,
  {
    rules: {
      // tsc checks these, and the import plugin's versions parse every dependency again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'import/export': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
    },
  },
  { files: ['**/*.js', '**/*.mjs'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': ['error', ...missingOnHermes],
      'no-restricted-syntax': ['error', ...restrictedSyntax, ...ambientClock],
    },
  },
  { files: ['src/platform/**'], rules: { 'no-restricted-syntax': ['error', ...restrictedSyntax] } },
  restrictImports(['src/**'], [outsideSource, ...platformAccess]),
  restrictImports(['src/platform/**'], [outsideSource]),
  ...LAYERS.map(restrictLayer),
]);

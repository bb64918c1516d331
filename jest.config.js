const ignoredPaths = ['/node_modules/', '/dist/', '<rootDir>/e2e/', '<rootDir>/tv/'];
const untranspiledPackages = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@shopify/flash-list',
  'standard-navigation',
  'd3-',
  'uuid',
];

module.exports = {
  testTimeout: 60_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      displayName: 'logic',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: [...ignoredPaths, '<rootDir>/src/platform/'],
      modulePathIgnorePatterns: ['<rootDir>/tv/'],
      testEnvironment: '<rootDir>/test/timeZoneEnvironment.js',
    },
    {
      displayName: 'native',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/src/platform/**/*.test.ts'],
      testPathIgnorePatterns: ignoredPaths,
      modulePathIgnorePatterns: ['<rootDir>/tv/'],
      testEnvironment: '<rootDir>/test/timeZoneEnvironment.js',
      testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
      resolver: 'react-native-worklets/jest/resolver',
      setupFilesAfterEnv: ['<rootDir>/test/setUpNativeLibraries.js'],
      transform: { '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: [
        `/node_modules/(?!(${untranspiledPackages.join('|')}))`,
        '/node_modules/react-native-reanimated/plugin/',
        '/node_modules/@react-native/babel-preset/',
      ],
    },
  ],
};

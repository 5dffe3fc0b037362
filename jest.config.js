const PURE_TESTS = '<rootDir>/{app,dev,scripts,test}/**/*.test.ts';
const ADAPTER_TESTS = '<rootDir>/app/services/**/*.test.ts';
const ACCEPTANCE_TESTS = '<rootDir>/test/acceptance/*.test.tsx';
const SCREEN_TESTS = '<rootDir>/{app,test}/**/*.test.tsx';

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@shopify/flash-list',
  '@gorhom',
  'n2words',
  'react-error-boundary',
];
const transformIgnorePatterns = [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`];

function createPlatformProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    transformIgnorePatterns,
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/setupNativeLibraries.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  // The default leaves one core idle, which doubles the time on a two-core CI machine.
  maxWorkers: '100%',
  projects: [
    {
      displayName: 'node',
      testMatch: [PURE_TESTS],
      testPathIgnorePatterns: ['/node_modules/', '/app/services/'],
      transformIgnorePatterns,
    },
    createPlatformProject('ios', [ADAPTER_TESTS, SCREEN_TESTS]),
    createPlatformProject('android', [ADAPTER_TESTS, ACCEPTANCE_TESTS]),
  ],
};

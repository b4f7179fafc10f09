const { availableParallelism } = require('node:os');

const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@?firebase/',
  '@gorhom',
  '@kingstinct',
  '@quidone',
  '@rozhkov',
  '@sentry',
  '@shopify',
  'd3-',
  'internmap',
  'jose',
  'lucide-react-native',
  'standard-navigation',
  'stemmer',
];

const sharedOptions = {
  transform: { '\\.(mjs|[jt]sx?)$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`],
};

function createAppProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    testEnvironment: '<rootDir>/test/support/appEnvironment.mjs',
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: sharedOptions.transformIgnorePatterns,
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [
      '<rootDir>/test/support/prepareAppRuntime.js',
      '<rootDir>/test/support/seedPropertyTests.js',
    ],
  };
}

module.exports = {
  // The tests mostly wait for the emulators, which more workers would overload.
  maxWorkers: Math.min(4, availableParallelism()),
  testTimeout: 60_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'backend',
      testMatch: ['<rootDir>/{functions/src,dev/functions,test/api,test/rules}/**/*.test.js'],
      setupFilesAfterEnv: ['<rootDir>/test/support/seedPropertyTests.js'],
    },
    createAppProject('ios', ['<rootDir>/{src,test/acceptance,test/app}/**/*.test.{js,jsx}']),
    createAppProject('android', ['<rootDir>/test/acceptance/**/*.test.{js,jsx}']),
  ],
};

const { availableParallelism } = require('node:os');
const { listBatchedFiles } = require('./test/support/batches');

// Prefixes of the packages that ship only untranspiled source or ES modules.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'phosphor-react-native',
  '@shopify/flash-list',
  'd3-',
  'delaunator',
  'robust-predicates',
  'supercluster',
  'kdbush',
];

// The parts of those packages that are already CommonJS.
const COMPILED_FILE_PATTERNS = [
  '/lib/commonjs/.*\\.js$',
  '/expo-router/build/',
  '/expo/virtual/streams',
  '/react-native/Libraries/Renderer/implementations/',
];

function createProject(platform, testDirectories) {
  return {
    preset: `jest-expo/${platform}`,
    testMatch: testDirectories.map((directory) => `<rootDir>/${directory}/**/*.test.{ts,tsx}`),
    testEnvironment: '<rootDir>/test/support/environment.js',
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
    clearMocks: true,
    restoreMocks: true,
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: { '^phosphor-react-native/src/icons/': '<rootDir>/test/support/iconMock.js' },
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`, ...COMPILED_FILE_PATTERNS],
    // Reading a global is slow in Jest's sandbox, and React reads these for each element.
    sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object'],
  };
}

const androidProject = createProject('android', ['test']);
// Jest's arguments select and watch test files, so only a run without arguments replaces the files with batches.
if (process.argv.length === 2) {
  const exclusions = listBatchedFiles().map((fileName) => `!**/test/${fileName}`);
  androidProject.testMatch.push('<rootDir>/test/batches/*.js', ...exclusions);
}

module.exports = {
  projects: [androidProject, createProject('ios', ['test/crossPlatform', 'test/device'])],
  globalSetup: '<rootDir>/test/support/globalSetup.js',
  globalTeardown: '<rootDir>/test/support/globalTeardown.js',
  // With an empty cache, the first test of a run also compiles the app.
  testTimeout: 180_000,
  // The extra worker uses the time in which another waits for the server or a timer.
  maxWorkers: availableParallelism() + 1,
  // The query cache's last throttled write can follow the last test by a second.
  openHandlesTimeout: 5_000,
};

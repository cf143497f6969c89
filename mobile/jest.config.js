const UNTRANSPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'nativewind',
  '@react-navigation',
  'standard-navigation',
];

// A Friday, late in New York's morning, in the week that the fixtures are dated.
const START_TIME = Date.parse('2027-01-08T11:05:00-05:00');

// A module reads a global many times more slowly than one that Jest hands to it. None may declare
// one of these names, which rules out Symbol.
const BUSY_GLOBALS = [
  ...['Array', 'Boolean', 'Error', 'JSON', 'Map', 'Math', 'Number', 'Object', 'Promise'],
  ...['Reflect', 'RegExp', 'Set', 'String', 'WeakMap', 'process', '__DEV__'],
];

const SOURCE = '\\.[jt]sx?$';
const babelOptions = (platform) =>
  require(`jest-expo/${platform}/jest-preset`).transform[SOURCE][1];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  // Jest follows imports only within these, when it looks for the tests that a change touches.
  roots: ['<rootDir>', '<rootDir>/../domain'],
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  runner: '<rootDir>/test/jest/runner.js',
  transform: { [SOURCE]: ['<rootDir>/test/jest/transform.js', babelOptions(platform)] },
  globals: { START_TIME, __DEV__: true },
  sandboxInjectedGlobals: BUSY_GLOBALS,
  clearMocks: true,
  restoreMocks: true,
  fakeTimers: { now: START_TIME },
  setupFiles: [
    '<rootDir>/test/support/clock.ts',
    '<rootDir>/test/support/hermes.ts',
    'react-native-gesture-handler/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED.join('|')})`],
  moduleNameMapper: {
    '^react-native$': '<rootDir>/test/jest/reactNative.js',
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@context/(.*)$': '<rootDir>/context/$1',
  },
});

module.exports = {
  projects: ['ios', 'android'].map(project),
  // One for each platform. A third would only load everything once more.
  maxWorkers: 2,
  testTimeout: 60_000,
};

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

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  // Jest follows imports only within these, when it looks for the tests that a change touches.
  roots: ['<rootDir>', '<rootDir>/../domain'],
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  globals: { START_TIME },
  fakeTimers: { now: START_TIME },
  setupFiles: [
    '<rootDir>/test/support/clock.ts',
    '<rootDir>/test/support/hermes.ts',
    'react-native-gesture-handler/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED.join('|')})`],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@context/(.*)$': '<rootDir>/context/$1',
  },
});

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 60_000 };

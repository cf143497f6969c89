const UNTRANSPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'nativewind',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/test'],
  setupFiles: ['<rootDir>/test/support/hermes.ts', 'react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED.join('|')})`],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@context/(.*)$': '<rootDir>/context/$1',
  },
});

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 60_000 };

const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@maplibre/maplibre-react-native',
  'nativewind',
];

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  testTimeout: 30_000,
  // The default leaves one core idle, which doubles the run time on a 2-core machine.
  maxWorkers: '100%',
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
    // Metro resolves these two packages to their sources on phones.
    '^react-native-reanimated$': '<rootDir>/node_modules/react-native-reanimated/src',
    '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
  },
  transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
};

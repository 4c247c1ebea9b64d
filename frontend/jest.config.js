const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// The simulated phone's time zone, which would otherwise be the developer's.
process.env.TZ = 'Europe/London';

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  testMatch: ['**/*.test.ts?(x)'],
  testPathIgnorePatterns: ['/node_modules/', '\\.contract\\.test\\.ts$'],
  // The icon package ships ES modules only.
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(@iconify-icons|'),
  ),
  // Metro loads the source; in the CommonJS build, Babel cannot detect the gestures' worklets.
  moduleNameMapper: {
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  testTimeout: 60_000,
};

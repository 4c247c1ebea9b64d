// Plain Node, because the Expo preset replaces `fetch` with a stub.
module.exports = {
  testMatch: ['**/*.contract.test.ts'],
  transform: require('jest-expo/jest-preset').transform,
  transformIgnorePatterns: ['/node_modules/'],
  moduleNameMapper: { '^expo-crypto$': '<rootDir>/dev/contract/nodeCrypto.ts' },
  globalSetup: '<rootDir>/dev/contract/startServer.ts',
  globalTeardown: '<rootDir>/dev/contract/stopServer.ts',
  testTimeout: 60_000,
};

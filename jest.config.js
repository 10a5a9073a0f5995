module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
  moduleNameMapper: { '\\.ttf$': '<rootDir>/test/support/fontFile.js' },
  transformIgnorePatterns: [
    'node_modules/(?!(@react-native|react-native|@react-navigation|@dr.pogodin|expo|@expo))',
  ],
  // With a cold cache, the first test of a file also transforms React Native.
  testTimeout: 180_000,
};

const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// These ship only as ES modules, which Jest has to compile as it does React Native.
const [thirdParty, ...others] = transformIgnorePatterns;
const shared = {
  transformIgnorePatterns: [thirdParty.replace('(?!(', '(?!(nanoevents|@shopify/flash-list|'), ...others],
};

const onPhone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/phone/**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/phone/nativeModules.ts'],
});

module.exports = {
  // Only a guard against hanging: nothing here is timed.
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: 'logic',
      preset: 'jest-expo/android',
      testMatch: ['<rootDir>/test/logic/**/*.test.ts'],
    },
    onPhone('ios'),
    onPhone('android'),
  ],
};

const expoPreset = require('jest-expo/jest-preset');

const ES_MODULE_PACKAGES = ['@shopify', '@lodev09', '@litertjs', 'mediabunny', 'p-limit', 'p-timeout', 'yocto-queue'];
const [packagePattern, ...otherPatterns] = expoPreset.transformIgnorePatterns;

const sharedOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transformIgnorePatterns: [packagePattern.replace('(.pnpm|', `(${ES_MODULE_PACKAGES.join('|')}|`), ...otherPatterns],
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/{lib,dev,scripts,stress}/**/*.test.ts'],
      transform: { '\\.m?[jt]sx?$': expoPreset.transform['\\.[jt]sx?$'] },
    },
    {
      ...sharedOptions,
      displayName: 'react-native',
      preset: 'jest-expo',
      testEnvironment: '<rootDir>/test/support/skiaEnvironment.js',
      testMatch: ['<rootDir>/test/{acceptance,screens,device}/**/*.test.ts?(x)'],
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFiles: ['react-native-gesture-handler/jestSetup.js'],
      setupFilesAfterEnv: ['@shopify/react-native-skia/jestSetup.js', '<rootDir>/test/support/mockNativePackages.ts'],
    },
  ],
};

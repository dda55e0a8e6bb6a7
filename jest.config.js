const { transformIgnorePatterns } = require('jest-expo/jest-preset');

/** Packages outside jest-expo's own list that ship untranspiled code. */
const UNTRANSPILED_PACKAGES = ['@shopify/flash-list', '@jamsch', '@hookform'];

function createProject(platform) {
  const [presetPattern, ...otherPatterns] = transformIgnorePatterns;
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
    modulePathIgnorePatterns: ['<rootDir>/server/internal/.*/data/', '<rootDir>/dist/'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transformIgnorePatterns: [
      presetPattern.replace('(?!(', `(?!(${UNTRANSPILED_PACKAGES.join('|')}|`),
      ...otherPatterns,
    ],
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 30_000 };

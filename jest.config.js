const { availableParallelism } = require('node:os');

const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@test/(.*)$': '<rootDir>/test/$1',
};

/** Packages published as ES modules that the presets do not transform. */
const ES_MODULE_PACKAGES = '@shopify/flash-list|gifted-charts-core|lucide-react-native';

function createNativeProject(platform, preset) {
  const [nodeModulesPattern, ...otherPatterns] = preset.transformIgnorePatterns;
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
    moduleNameMapper,
    clearMocks: true,
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`${nodeModulesPattern}(?!${ES_MODULE_PACKAGES})`, ...otherPatterns],
    setupFilesAfterEnv: [
      '<rootDir>/test/support/mockNativeModules.ts',
      '<rootDir>/test/support/failOnConsoleOutput.ts',
    ],
  };
}

module.exports = {
  // The default leaves one core idle, which doubles the run time on two cores.
  maxWorkers: Math.min(availableParallelism(), 4),
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,dev,test}/**/*.test.ts'],
      moduleNameMapper,
    },
    createNativeProject('ios', iosPreset),
    createNativeProject('android', androidPreset),
  ],
};

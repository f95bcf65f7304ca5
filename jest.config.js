const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// Metro sets this in a build. Here it is earlier than every date that a test takes for right.
process.env.EXPO_PUBLIC_BUILD_DATE = '2025-01-01';

/** Published only as ES modules. */
const ES_MODULES = 'client-zip|country-to-currency';

const project = (displayName, platform, testMatch, setup = []) => ({
  displayName,
  preset: `jest-expo/${platform}`,
  testMatch,
  setupFilesAfterEnv: ['<rootDir>/tests/support/quietLog.ts', ...setup],
  // The platform presets name no Babel preset, and this project has no Babel file.
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        presets: [require.resolve('expo/internal/babel-preset')],
        caller: { name: 'metro', bundler: 'jest', platform },
      },
    ],
  },
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/.cache', '<rootDir>/server'],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ES_MODULES}|`),
  ),
});

/** The phone's code paths, against fakes of its native modules. */
const phone = (platform) =>
  project(
    platform,
    platform,
    ['<rootDir>/tests/phone/**/*.test.ts?(x)'],
    ['react-native-gesture-handler/jestSetup', '<rootDir>/tests/phone/setup.ts'],
  );

module.exports = {
  testTimeout: 60_000,
  projects: [
    project('unit', 'ios', ['<rootDir>/{core,src}/**/*.test.ts?(x)', '<rootDir>/tests/*.test.ts']),
    phone('ios'),
    phone('android'),
  ],
};

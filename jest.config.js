const { transformIgnorePatterns } = require('jest-expo/jest-preset');

/** Published only as ES modules. */
const ES_MODULES = 'client-zip';

const phone = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch,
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
  modulePathIgnorePatterns: ['<rootDir>/.cache', '<rootDir>/server'],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ES_MODULES}|`),
  ),
});

const PHONE_TESTS = '<rootDir>/tests/phone/**/*.test.ts?(x)';

module.exports = {
  testTimeout: 60_000,
  projects: [
    phone('ios', ['<rootDir>/{core,src}/**/*.test.ts?(x)', PHONE_TESTS]),
    phone('android', [PHONE_TESTS]),
  ],
};

const { transformIgnorePatterns } = require('jest-expo/jest-preset');

function defineProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    roots: ['<rootDir>/src'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform } },
      ],
    },
    transformIgnorePatterns,
    // Jest has no XMLHttpRequest, so requests to the fake API need axios's Node build.
    moduleNameMapper: { '^axios$': require.resolve('axios') },
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    defineProject('ios', ['**/*.test.{ts,tsx}', '!**/*.android.test.*']),
    defineProject('android', ['**/{device,navigation}/**/*.test.{ts,tsx}', '**/*.android.test.{ts,tsx}']),
  ],
};

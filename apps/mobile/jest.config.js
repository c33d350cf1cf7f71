const { globSync, readFileSync } = require('node:fs');
const { join } = require('node:path');

/** ES-module packages that Babel must transform, as Metro does. */
const TRANSFORMED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify',
  'p-limit',
  'yocto-queue',
];

const TESTS = globSync('test/**/*.test.{ts,tsx}', { cwd: __dirname });

/** Every file runs as iOS. One that names `Platform`, even in a comment, runs as Android too. */
const differsByPlatform = (file) =>
  /\bPlatform\b/.test(readFileSync(join(__dirname, file), 'utf8'));

const project = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch,
  // Its one CommonJS file, which Babel need not transform.
  moduleNameMapper: { '^mediabunny$': require.resolve('mediabunny') },
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    project('ios', ['<rootDir>/test/**/*.test.{ts,tsx}']),
    project(
      'android',
      TESTS.filter(differsByPlatform).map((file) => `<rootDir>/${file}`),
    ),
  ],
};

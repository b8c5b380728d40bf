const path = require('node:path');

const rootDir = path.dirname(require.resolve('./package.json'));

// These ship ES modules to React Native, which jest runs only once Babel has been over them.
const UNCOMPILED = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@reduxjs/toolkit',
  'react-redux',
  'immer',
  '@shopify/flash-list',
  'uuid',
];

const project = (platform) => ({
  rootDir,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.test.ts?(x)'],
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        configFile: require.resolve('./babel.config.js'),
        caller: { name: 'metro', bundler: 'jest', platform },
      },
    ],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNCOMPILED.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
  setupFilesAfterEnv: ['<rootDir>/../test/devices/setup.ts'],
});

module.exports = { projects: ['android', 'ios'].map(project), testTimeout: 60_000 };

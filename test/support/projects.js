const path = require('node:path');

const ES_MODULE_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  'standard-navigation',
  'firebase',
  '@firebase',
  'nanoid',
];

const baseProject = {
  rootDir: path.resolve(__dirname, '../..'),
  roots: ['src', 'dev', 'test', 'bench', 'functions/src'],
};

/** Jest settings for suites that do not load React Native. */
const nodeProject = { ...baseProject, testEnvironment: 'node' };

/** Jest settings for suites that load the app's code as the phone does. */
const reactNativeProject = {
  ...baseProject,
  preset: '@react-native/jest-preset',
  resolver: '<rootDir>/test/support/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
  transform: { '^.+\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`,
  ],
};

/** Jest settings for suites that drive the preview in Chromium. */
const browserProject = {
  ...nodeProject,
  globalSetup: '<rootDir>/test/support/browser/start-preview.js',
  globalTeardown: '<rootDir>/test/support/browser/stop-preview.js',
};

module.exports = { browserProject, nodeProject, reactNativeProject };

const {
  browserProject,
  nodeProject,
  reactNativeProject,
} = require('./test/support/projects');

module.exports = {
  testTimeout: 90_000,
  // In the Firestore emulator, one test file's locks and listeners can fail another's commit.
  maxWorkers: 1,
  workerIdleMemoryLimit: '2GB',
  projects: [
    {
      ...reactNativeProject,
      displayName: 'unit',
      testMatch: ['<rootDir>/{src,dev,test/fakes}/**/*.test.{ts,tsx}'],
    },
    {
      ...reactNativeProject,
      displayName: 'acceptance',
      testMatch: ['<rootDir>/test/{acceptance,app}/**/*.test.{ts,tsx}'],
    },
    {
      ...reactNativeProject,
      displayName: 'durability',
      testMatch: ['<rootDir>/test/durability/**/*.test.{ts,tsx}'],
    },
    {
      ...nodeProject,
      displayName: 'rules',
      testMatch: ['<rootDir>/test/rules/**/*.test.ts'],
    },
    {
      ...nodeProject,
      displayName: 'functions',
      testMatch: ['<rootDir>/{test/functions,functions/src}/**/*.test.ts'],
    },
    {
      ...browserProject,
      displayName: 'browser',
      testMatch: ['<rootDir>/test/browser/**/*.test.ts'],
    },
  ],
};

const { browserProject } = require('../support/projects');

module.exports = {
  ...browserProject,
  testMatch: ['<rootDir>/test/screenshots/*.screenshots.ts'],
  testTimeout: 180_000,
  maxWorkers: '50%',
};

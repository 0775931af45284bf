const {projects} = require('../../jest.config');

module.exports = {
  ...projects.find(project => project.displayName === 'modules'),
  displayName: 'faults',
  rootDir: '../..',
  testMatch: ['**/*.faults.ts'],
  testTimeout: 300_000,
};

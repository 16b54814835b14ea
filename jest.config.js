const phoneProject = require('./test/support/phone/project');

const onNode = {
  testEnvironment: 'node',
  transform: {'\\.[jt]s$': ['@swc/jest', {jsc: {target: 'es2022'}}]},
  // These are published as ES modules only.
  transformIgnorePatterns: [
    '/node_modules/(?!@remix-run/|uuid/|@mapbox/|pbf/)',
  ],
  setupFiles: ['<rootDir>/test/support/seedProperties.ts'],
};

module.exports = {
  testTimeout: 30_000,
  // A file can hold 30 connections, and a stock PostgreSQL allows 100.
  maxWorkers: 2,
  projects: [
    {...onNode, displayName: 'rules', roots: ['<rootDir>/test/rules']},
    {...onNode, displayName: 'api', roots: ['<rootDir>/test/api']},
    {...onNode, displayName: 'server', roots: ['<rootDir>/test/server']},
    {
      ...onNode,
      displayName: 'faults',
      roots: ['<rootDir>/test/faults'],
      globalSetup: '<rootDir>/test/faults/support/bundleServer.js',
    },
    {...onNode, displayName: 'dev', roots: ['<rootDir>/test/dev']},
    phoneProject('ios', ['test/app', 'test/device']),
    phoneProject('android', ['test/device/phone']),
  ],
};

const phoneProject = require('./test/support/phone/project');

const onNode = {
  testEnvironment: 'node',
  transform: {'\\.[jt]s$': ['@swc/jest', {jsc: {target: 'es2022'}}]},
  // The server's template library is published as an ES module only.
  transformIgnorePatterns: ['/node_modules/(?!@remix-run/)'],
  setupFiles: ['<rootDir>/test/support/seedProperties.ts'],
};

module.exports = {
  testTimeout: 30_000,
  projects: [
    {...onNode, displayName: 'rules', roots: ['<rootDir>/test/rules']},
    {...onNode, displayName: 'server', roots: ['<rootDir>/test/server']},
    phoneProject('ios', ['test/app', 'test/device']),
    phoneProject('android', ['test/device/phone']),
  ],
};

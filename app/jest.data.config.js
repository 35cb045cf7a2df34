module.exports = {
  displayName: 'data',
  rootDir: '..',
  roots: ['<rootDir>/app/tests/data'],
  transformIgnorePatterns: ['/node_modules/(?!p-timeout)'],
  setupFiles: ['<rootDir>/app/tests/data/support/mockAsyncStorage.ts'],
};

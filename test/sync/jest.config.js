module.exports = {
  displayName: 'sync',
  rootDir: '../..',
  roots: ['<rootDir>/test/sync'],
  transformIgnorePatterns: ['/node_modules/(?!p-timeout)'],
  setupFiles: ['<rootDir>/app/tests/data/support/mockAsyncStorage.ts'],
};

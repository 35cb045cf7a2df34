module.exports = {
  displayName: 'sync',
  rootDir: '../..',
  roots: ['<rootDir>/test/sync'],
  setupFiles: ['<rootDir>/app/tests/data/support/mockAsyncStorage.ts'],
};

module.exports = {
  displayName: 'data',
  rootDir: '..',
  roots: ['<rootDir>/app/tests/data'],
  setupFiles: ['<rootDir>/app/tests/data/support/mockAsyncStorage.ts'],
};

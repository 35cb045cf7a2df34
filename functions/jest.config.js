module.exports = {
  displayName: 'functions',
  rootDir: '..',
  roots: ['<rootDir>/functions/tests'],
  setupFilesAfterEnv: ['<rootDir>/functions/tests/support/setTimeout.ts'],
};

module.exports = {
  displayName: 'release',
  rootDir: '../..',
  roots: ['<rootDir>/test/release'],
};

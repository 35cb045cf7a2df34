module.exports = {
  displayName: 'adapters',
  rootDir: '../..',
  roots: ['<rootDir>/test/adapters'],
};

module.exports = {
  displayName: 'domain',
  rootDir: '../..',
  roots: ['<rootDir>/packages/domain'],
};

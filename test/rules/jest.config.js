module.exports = {
  displayName: 'rules',
  rootDir: '../..',
  roots: ['<rootDir>/test/rules'],
};

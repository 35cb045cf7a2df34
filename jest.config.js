module.exports = {
  projects: [
    '<rootDir>/packages/domain/jest.config.js',
    '<rootDir>/{app,dev,functions}/jest*.config.js',
    '<rootDir>/test/*/jest.config.js',
  ],
};

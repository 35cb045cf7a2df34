const { createNativeProject } = require('./jest.native');

module.exports = createNativeProject('ios');

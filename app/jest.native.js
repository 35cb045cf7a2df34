const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@?tamagui',
  'standard-navigation',
  'p-timeout',
];

/** Builds the Jest project that runs the phone tests under one native preset. */
function createNativeProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: '..',
    roots: ['<rootDir>/app'],
    testMatch: ['<rootDir>/app/tests/{screens,device,components}/**/*.test.{ts,tsx}'],
    testPathIgnorePatterns: platform === 'ios' ? ['\\.android\\.test\\.'] : [],
    transform: {
      '\\.(mjs|[jt]sx?)$': [
        'babel-jest',
        {
          caller: { name: 'metro', bundler: 'metro', platform },
          plugins: ['@babel/plugin-transform-dynamic-import'],
        },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/app/tests/support/mockNativeModules.ts'],
  };
}

module.exports = { createNativeProject };

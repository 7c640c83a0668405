/** Dependencies that ship untranspiled or ES module code. */
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@gorhom',
  '@shopify',
  'birpc',
  'fuzzysort',
  'mime',
  'standard-navigation',
  'trim-newlines',
];

module.exports = {
  // The first test of a run also transforms React Native.
  testTimeout: 240_000,
  forceExit: true,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/screens'],
    testMatch: ['**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/test/support/jest-setup.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    moduleNameMapper: { '\\.bin$': '<rootDir>/test/fakes/asset-id.ts' },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/@react-native/babel-preset/',
    ],
  })),
};

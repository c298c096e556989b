const CACHE_DIRECTORY = '<rootDir>/.cache/jest';

/** Packages that ship untranspiled source, or ES modules under React Native's export conditions. */
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  'standard-navigation',
  '@?firebase',
  '@shopify/flash-list',
  'p-timeout',
  'uuid',
];

function definePlatformProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, babelOptions] = transform['\\.[jt]sx?$'];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/native'],
    testMatch: ['<rootDir>/test/native/*.test.ts?(x)', `<rootDir>/test/native/${platform}/*.test.ts?(x)`],
    setupFilesAfterEnv: ['<rootDir>/test/native/support/setup.ts'],
    transform: {
      'src.Root\\.tsx$': [transformer, { ...babelOptions, plugins: ['./test/native/support/requireContextPlugin.js'] }],
      '\\.mjs$': [transformer, babelOptions],
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    cacheDirectory: CACHE_DIRECTORY,
    clearMocks: true,
  };
}

const PREBUILD_PROJECT = {
  displayName: 'prebuild',
  roots: ['<rootDir>/test/native/prebuild'],
  cacheDirectory: CACHE_DIRECTORY,
};

module.exports = {
  projects: [...['ios', 'android'].map(definePlatformProject), PREBUILD_PROJECT],
  maxWorkers: 2,
  // A started app has timers that run for the life of its process.
  forceExit: true,
  // The first import of the app transforms all of it.
  testTimeout: 240_000,
};

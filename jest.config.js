// Workers inherit this. In São Paulo the local date differs from the UTC date every evening.
process.env.TZ = 'America/Sao_Paulo';

/** Packages that ship ES modules, JSX or Flow. */
const UNTRANSPILED_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@shopify',
  '@notifee',
  '@dr.pogodin',
  '@reduxjs',
  'react-redux',
  'immer',
  'uuid',
  'saxen',
  'victory-native',
  'd3-[^/]+',
  'internmap',
  'its-fine',
];

const sharedConfig = {
  transform: {
    // A library's Jest setup files need babel-jest, which hoists `jest.mock`.
    '/node_modules/(?!.*jest).*\\.(js|mjs|ts|tsx)$': '<rootDir>/test/setup/libraryTransformer.js',
    '\\.(js|mjs|ts|tsx)$': 'babel-jest',
  },
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
};

function createPlatformProject(platform, testMatch) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    resolver: '<rootDir>/test/setup/resolver.js',
    testEnvironment: '@shopify/react-native-skia/jestEnv.js',
    setupFiles: [
      'react-native-gesture-handler/jestSetup.js',
      '@shopify/react-native-skia/jestSetup.js',
    ],
    setupFilesAfterEnv: [
      '<rootDir>/test/setup/nativeModules.js',
      '<rootDir>/test/setup/systemEvents.js',
      '<rootDir>/test/setup/console.js',
    ],
    testMatch,
  };
}

const TESTS_FOR_BOTH_PLATFORMS = [
  '<rootDir>/test/acceptance/**/*.test.tsx',
  '<rootDir>/src/platform/native/**/*.test.{ts,tsx}',
];

module.exports = {
  // The default leaves one core idle, which halves the speed on two cores.
  maxWorkers: '100%',
  testTimeout: 120_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'unit',
      testMatch: ['<rootDir>/{src,test,dev}/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/src/platform/native/'],
    },
    createPlatformProject('android', [
      ...TESTS_FOR_BOTH_PLATFORMS,
      '<rootDir>/{src,test}/**/*.test.tsx',
    ]),
    createPlatformProject('ios', TESTS_FOR_BOTH_PLATFORMS),
  ],
};

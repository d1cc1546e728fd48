const ES_MODULE_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  '@sayem314',
  '@shopify',
  'immer',
  'lucide-react-native',
  'react-redux',
  'standard-navigation',
];

function createNodeProject(displayName, directories, platform) {
  return {
    displayName,
    testEnvironment: 'node',
    globals: { TEST_PLATFORM: platform },
    // Global lookups are slow in Jest's sandbox, and the simulations make millions.
    sandboxInjectedGlobals: [
      'Math',
      'Infinity',
      'Object',
      'Array',
      'Symbol',
      'Map',
      'Set',
      'JSON',
      'Number',
    ],
    testMatch: directories.map(
      directory => `<rootDir>/test/${directory}/**/*.test.ts`,
    ),
  };
}

function createPhoneProject(directories, platform) {
  return {
    displayName: `${platform} screens`,
    preset: 'react-native',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    globals: { TEST_PLATFORM: platform },
    testMatch: directories.map(
      directory => `<rootDir>/test/${directory}/**/*.test.{ts,tsx}`,
    ),
    resolver: 'react-native-worklets/jest/resolver',
    // Resolves to the source, as Metro does. The compiled copy has no worklets.
    moduleNameMapper: {
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`,
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  maxWorkers: '100%',
  testSequencer: './test/support/testSequencer.js',
  projects: [
    createNodeProject('node', ['unit', 'backend', 'session'], 'browser'),
    createNodeProject('ios session', ['session'], 'ios'),
    createNodeProject('android session', ['session'], 'android'),
    createPhoneProject(['screens', 'phone'], 'ios'),
    createPhoneProject(['screens'], 'android'),
  ],
};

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

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      // Global lookups are slow in Jest's sandbox, and the simulations make millions.
      sandboxInjectedGlobals: ['Math', 'Infinity'],
      testMatch: ['<rootDir>/test/{unit,backend,session}/**/*.test.ts'],
    },
    {
      displayName: 'react-native',
      preset: 'react-native',
      testMatch: ['<rootDir>/test/{screens,phone}/**/*.test.{ts,tsx}'],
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
    },
  ],
};

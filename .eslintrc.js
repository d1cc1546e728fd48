/** App layers, lowest first. A layer imports only from itself and lower layers. */
const LAYERS = [
  ['./protocol'],
  ['./src/timer'],
  ['./src/session', './src/types', './src/constants', './src/primitives'],
  ['./src/input', './src/text', './src/export'],
  ['./src/services'],
  ['./src/redux'],
  ['./src/context', './src/navigation/routes.ts'],
  ['./src/hooks'],
  ['./src/components'],
  ['./src/screens'],
  ['MainTabs.tsx', 'ScreenStack.tsx', 'linking.ts'].map(
    name => `./src/navigation/${name}`,
  ),
  ['./App.tsx'],
  ['./index.js', './web'],
];
const PLATFORM_SERVICES = ['./src/services/phone', './src/services/web'];
const PORTABLE_SERVICES = [
  'alerts',
  'clock',
  'realtime',
  'session',
  'storage',
].map(name => `./src/services/${name}`);
const TOOLING = ['./test', './dev', './bench', './scripts'];

const importZones = [
  ...LAYERS.slice(0, -1).map((target, index) => ({
    target,
    from: LAYERS.slice(index + 1).flat(),
  })),
  { target: './backend', from: [...LAYERS.slice(1).flat(), ...TOOLING] },
  { target: LAYERS.flat(), from: ['./backend', ...TOOLING] },
  {
    target: [...PORTABLE_SERVICES, ...LAYERS.slice(5, -1).flat()],
    from: PLATFORM_SERVICES,
    message: 'Only an entry point imports platform services.',
  },
];

const HERMES_MESSAGE = 'Missing or incorrect in Hermes or React Native.';
const hermesGlobals = ['TextDecoder', 'structuredClone', 'URL'].map(name => ({
  name,
  message: HERMES_MESSAGE,
}));
const hermesProperties = [
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Object', property: 'groupBy' },
  { property: 'toSorted' },
].map(entry => ({ ...entry, message: HERMES_MESSAGE }));

const nondeterministicSyntax = [
  'MemberExpression[object.name=/^(Date|performance)$/][property.name="now"]',
  'MemberExpression[object.name="Math"][property.name="random"]',
  'MemberExpression[object.name="crypto"]',
  'NewExpression[callee.name="Date"][arguments.length=0]',
].map(selector => ({
  selector,
  message: 'Use the injected clock or random source.',
}));

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['dist/', 'android/', 'ios/', 'coverage/', '!.*.js'],
  settings: {
    'import/resolver': { node: { extensions: ['.js', '.ts', '.tsx', '.mts'] } },
  },
  rules: {
    'import/no-restricted-paths': ['error', { zones: importZones }],
    'no-void': ['error', { allowAsStatement: true }],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        'no-undef': 'off',
      },
    },
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      excludedFiles: ['test/**'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
      },
    },
    {
      files: ['App.tsx', 'index.js', 'protocol/**', 'src/**'],
      excludedFiles: ['src/services/web/**'],
      rules: {
        'no-console': 'error',
        'no-restricted-globals': ['error', ...hermesGlobals],
        'no-restricted-properties': ['error', ...hermesProperties],
      },
    },
    {
      files: ['App.tsx', 'protocol/**', 'src/**'],
      excludedFiles: ['src/services/{phone,web}/**'],
      rules: { 'no-restricted-syntax': ['error', ...nondeterministicSyntax] },
    },
    {
      files: [
        'protocol/**',
        'src/timer/**',
        'src/session/**',
        ...PORTABLE_SERVICES.map(path => `${path}/**`),
      ],
      rules: {
        'no-restricted-imports': [
          'error',
          { patterns: ['react', 'react-*', '@react-*', '@reduxjs/*'] },
        ],
      },
    },
  ],
};

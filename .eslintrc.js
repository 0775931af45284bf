// A layer may import only the layers after it.
const REACT_LAYERS = [
  ['native'],
  ['navigation'],
  ['screens'],
  ['modals'],
  ['components'],
  ['hooks'],
  ['atoms'],
];
const PLAIN_LAYERS = [
  ['placeFiles'],
  ['search'],
  ['packs'],
  ['sync'],
  ['routing'],
  ['basemap'],
  ['links'],
  ['api'],
  ['square'],
  ['geo'],
  ['types'],
  ['theme', 'locales', 'assets'],
];
const LAYERS = [...REACT_LAYERS, ...PLAIN_LAYERS];

const getLayerPaths = layers => layers.flat().map(name => `./src/${name}`);

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: getLayerPaths([layer]),
  from: getLayerPaths(LAYERS.slice(0, index + 1)),
}));

const TEST_FILES = ['*.test.ts', '*.test.tsx'];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  settings: {'import/resolver': {typescript: true}},
  ignorePatterns: ['/android/', '/build/', '/ios/', '/server/'],
  rules: {
    'react/react-in-jsx-scope': 'off',
    'no-void': ['error', {allowAsStatement: true}],
    'import/no-duplicates': 'error',
    'import/order': [
      'error',
      {
        groups: [
          ['builtin', 'external'],
          'internal',
          ['parent', 'sibling', 'index'],
        ],
        'newlines-between': 'always',
        alphabetize: {order: 'asc', caseInsensitive: true},
      },
    ],
  },
  overrides: [
    {
      files: ['src/**'],
      excludedFiles: TEST_FILES,
      rules: {
        'import/no-restricted-paths': [
          'error',
          {
            zones: [
              ...layerZones,
              {target: './src/App.tsx', from: './src/native'},
              {target: './src', from: ['./dev', './test']},
            ],
          },
        ],
      },
    },
    {
      files: ['src/screens/**'],
      rules: {
        '@typescript-eslint/no-restricted-imports': [
          'error',
          {
            patterns: [
              {
                group: ['**/*Screen/**'],
                message: 'Move what screens share to screens/shared.',
              },
            ],
          },
        ],
      },
    },
    {
      files: PLAIN_LAYERS.flat().map(name => `src/${name}/**`),
      excludedFiles: TEST_FILES,
      rules: {
        '@typescript-eslint/no-restricted-imports': [
          'error',
          {
            patterns: [
              {
                group: ['react', '*react-native*', '@react-*/*', 'nativewind'],
                allowTypeImports: true,
                message: 'This layer is plain TypeScript.',
              },
            ],
          },
        ],
      },
    },
  ],
};

const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

// Each folder may import only from those after it.
const LAYERS = [
  'screens',
  'components',
  'hooks',
  'theme',
  'store',
  'services/firmware',
  'services/sync',
  'services/storage',
  'services/transport',
  'services/phone',
  'domain',
].map((folder) => `./src/${folder}`);

const zones = [
  ...LAYERS.map((target, index) => ({ target, from: ['./src/App.tsx', ...LAYERS.slice(0, index)] })),
  { target: './src', from: ['./dev', './test'] },
  { target: './dev', from: './test' },
  { target: ['./index.ts', './dev/simulator'], from: './dev', except: ['./simulator'] },
];

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'android', 'ios', 'test-results', 'coverage'] },
  expo,
  { rules: { 'import/no-restricted-paths': ['error', { basePath: __dirname, zones }] } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  {
    files: ['index.ts', '{src,dev}/**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/{store,services,domain}/**'],
    rules: { 'no-restricted-imports': ['error', 'react'] },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);

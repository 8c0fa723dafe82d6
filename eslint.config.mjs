import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import { parser } from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

/** Imports run one way: app → components → hooks → lib → shared ← server. */
const forbiddenLayers = {
  app: ['server'],
  components: ['app', 'server'],
  hooks: ['app', 'components', 'server'],
  lib: ['app', 'components', 'hooks', 'server'],
  shared: ['app', 'components', 'constants', 'hooks', 'lib', 'server'],
  server: ['app', 'components', 'constants', 'hooks', 'lib'],
};

const layerRules = Object.entries(forbiddenLayers).map(([layer, others]) => {
  const patterns = [
    { regex: `^(@/|(\\.\\./)+)(${others.join('|')})/`, message: `${layer}/ must not import this layer.` },
  ];
  if (layer === 'shared') patterns.push({ regex: '^(node:|react|expo)', message: 'shared/ has no I/O and no React.' });
  return { files: [`${layer}/**`], ignores: tests, rules: { 'no-restricted-imports': ['error', { patterns }] } };
});

export default defineConfig(
  { ignores: ['dist', 'data', 'data-demo', '.expo', '.cache', 'android', 'ios', 'test-results'] },
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      // The compiler checks these, and far faster.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    languageOptions: { parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  { files: ['shared/**'], ignores: tests, rules: { 'no-restricted-globals': ['error', 'Intl'] } },
  ...layerRules,
);

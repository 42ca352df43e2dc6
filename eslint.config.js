import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];

const NATIVE_ONLY_PACKAGES = [
  '@notifee/*',
  '@react-native-async-storage/*',
  '@react-native-clipboard/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  '@sentry/*',
  'react-native-blob-util',
  'react-native-device-info',
  'react-native-haptic-feedback',
  'react-native-passkey',
  'react-native-pdf',
  'react-native-permissions',
  'react-native-sensitive-info',
  'react-native-share',
  'react-native-sound',
  'react-native-webview',
];

/** Forbids `directory` to import the app's `layers` and the npm `packages`. Types stay allowed. */
function restrictImports(directory, layers, packages) {
  const patterns = [
    {
      regex: `^(\\.\\./)+(${[...layers, 'dev'].join('|')})(/|$)`,
      message: 'Imports run screens → components → data → runtime → packages/ui.',
      allowTypeImports: true,
    },
    {
      group: packages,
      message: 'Use getServices() or a hook in src/data.',
      allowTypeImports: true,
    },
    {
      regex: '^lucide-react-native$',
      message: 'Import from lucide-react-native/icons/<name>.',
      allowTypeImports: true,
    },
  ];
  return {
    files: [`packages/${directory}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  globalIgnores([
    '.cache',
    '.dev',
    '**/.venv',
    '**/android',
    '**/ios',
    '**/generated',
    '**/vendor',
    'packages/mobile/src/data/api',
    'test-results',
  ]),
  js.configs.recommended,
  { rules: { curly: 'error', eqeqeq: 'error', 'no-nested-ternary': 'error' } },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node, parserOptions: { ecmaFeatures: { jsx: true } } },
  },
  { files: ['server/**/static/**/*.js'], languageOptions: { globals: globals.browser } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.json$', 'mock'] }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  { files: TEST_FILES, rules: { '@typescript-eslint/explicit-function-return-type': 'off' } },
  {
    files: ['packages/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  restrictImports('mobile/src/navigation', ['native'], [...NATIVE_ONLY_PACKAGES, 'axios']),
  restrictImports(
    'mobile/src/screens',
    ['native', 'navigation'],
    [...NATIVE_ONLY_PACKAGES, 'axios'],
  ),
  restrictImports(
    'mobile/src/components',
    ['native', 'navigation', 'screens'],
    [...NATIVE_ONLY_PACKAGES, 'axios'],
  ),
  restrictImports(
    'mobile/src/data',
    ['native', 'navigation', 'screens', 'components'],
    NATIVE_ONLY_PACKAGES,
  ),
  restrictImports(
    'mobile/src/{runtime,i18n}',
    ['native', 'navigation', 'screens', 'components', 'data'],
    NATIVE_ONLY_PACKAGES,
  ),
  restrictImports('mobile/src/native', ['navigation', 'screens', 'components'], ['axios']),
  restrictImports('ui', ['mobile'], [...NATIVE_ONLY_PACKAGES, 'axios', '@courlis/mobile']),
);

import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { builtinModules } from 'node:module';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**'];

const workspaces = (...names) => ({
  regex: `^(@takhti/|(\\.\\./)+)(${names.join('|')})(/|$)`,
  message: 'app and server import domain and never each other, and none of them imports dev, test or bench.',
});
const forbidImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

const PURE = 'domain is pure: take the time, ids and data as arguments.';
const COLOUR = '/^#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|(rgb|hsl)a?\\(/i';

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/.scratch',
    'screens',
    '**/test-results',
    'app/android',
    'app/ios',
  ]),
  {
    files: ['{app,dev}/**/*.{js,ts,tsx}'],
    extends: [expo],
    // tsc checks all of this, and these rules parse every imported library to repeat it.
    rules: Object.fromEntries(
      [
        'namespace',
        'default',
        'named',
        'export',
        'no-unresolved',
        'no-named-as-default',
        'no-named-as-default-member',
        'no-duplicates',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  typescript.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', varsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|ttf)$'] }],
    },
  },
  {
    files: ['**/*.{js,cjs}', 'test/devices/**', ...TESTS],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['app/index.ts', 'app/src/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: forbidImports(workspaces('server', 'dev', 'test', 'bench')),
  },
  {
    files: ['server/src/**/*.ts'],
    ignores: TESTS,
    rules: forbidImports(workspaces('app', 'dev', 'test', 'bench')),
  },
  {
    files: ['domain/src/**/*.ts'],
    ignores: TESTS,
    rules: {
      ...forbidImports(workspaces('app', 'server', 'dev', 'test', 'bench'), {
        regex: `^(node:.*|react.*|expo.*|${builtinModules.join('|')})$`,
        message: PURE,
      }),
      'no-restricted-globals': [
        'error',
        ...['fetch', 'process', 'console', 'crypto', 'performance', 'setTimeout', 'setInterval'].map(
          (name) => ({
            name,
            message: PURE,
          }),
        ),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'NewExpression[callee.name="Date"][arguments.length=0]', message: PURE },
        { selector: 'MemberExpression[object.name="Date"][property.name="now"]', message: PURE },
        { selector: 'MemberExpression[object.name="Math"][property.name="random"]', message: PURE },
      ],
    },
  },
  {
    files: ['app/src/**/*.{ts,tsx}'],
    ignores: ['app/src/theme/**', 'app/src/documents/**', ...TESTS],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: `Literal[value=${COLOUR}], TemplateElement[value.raw=${COLOUR}]`,
          message: 'Take colours from the theme.',
        },
      ],
    },
  },
);

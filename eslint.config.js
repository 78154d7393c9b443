const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}'];
const DEVELOPMENT_CODE = '(^|/)(dev|test|e2e|bench)/';
const NATIVE_ADAPTERS = '^\\..*/native/';

function forbidImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: patterns.map((regex) => ({ regex })) }],
    },
  };
}

function forbidSourceImports(directory, patterns) {
  return forbidImports([`${directory}/**`], [DEVELOPMENT_CODE, NATIVE_ADAPTERS, ...patterns]);
}

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'server/', 'src/state/api/schema.ts']),
  expoConfig,
  {
    rules: {
      // TypeScript makes these checks, and they parse every imported package a second time.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: [
            ['builtin', 'external'],
            ['parent', 'sibling', 'index'],
          ],
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['*.ts', '{src,dev}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  forbidImports(['index.ts'], [DEVELOPMENT_CODE]),
  forbidSourceImports('src', []),
  forbidSourceImports('src/components', ['/(screens|state)/']),
  forbidSourceImports('src/state', ['/(screens|components)/']),
  // The generated API schema holds only types, so pure code may name it.
  forbidSourceImports('src/utils', [
    '/(screens|components)/',
    '/state/(?!api/schema$)',
    '^react(-native)?$',
  ]),
]);

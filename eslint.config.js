const expoConfig = require('eslint-config-expo/flat');
const checkFile = require('eslint-plugin-check-file');
const { defineConfig, globalIgnores } = require('eslint/config');

/** A layer may import itself and the layers after it. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['contexts'],
  ['services'],
  ['utils', 'constants', 'locales'],
];
const TOOLING_DIRECTORIES = ['dev', 'test', 'e2e', 'scripts'];
const TEST_FILES = ['**/*.test.{ts,tsx}'];
const WHOLE_PACKAGE_IMPORTS = ['date-fns', 'date-fns/locale', '@expo/vector-icons'].map((name) => ({
  name,
  message: 'Import a subpath: Metro would bundle the whole package.',
}));
const COLOR_PATTERN = '/^(#[0-9a-f]{3,8}|(rgb|hsl)a?\\(.*)$/i';

function restrictImports(upperDirectories) {
  const toGroup = (directories) => directories.map((directory) => `@/${directory}/*`);
  const patterns = [
    { group: toGroup(TOOLING_DIRECTORIES), message: 'Shipped code must not import tooling.' },
    { group: ['../*'], message: 'Import from another directory through the @/ alias.' },
  ];
  if (upperDirectories.length > 0) {
    patterns.push({
      group: toGroup(upperDirectories),
      allowTypeImports: true,
      message: `Imports run one way: ${LAYERS.map((layer) => layer.join(', ')).join(' > ')}.`,
    });
  }
  return {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      { paths: WHOLE_PACKAGE_IMPORTS, patterns },
    ],
  };
}

module.exports = defineConfig([
  globalIgnores(['server/', '**/dist/', 'test-results/', '**/.expo/', 'services/api/schema.d.ts']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    plugins: { 'check-file': checkFile },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'check-file/filename-naming-convention': [
        'error',
        { '*/**/*.{ts,tsx}': 'KEBAB_CASE' },
        { ignoreMiddleExtensions: true },
      ],
      // TypeScript checks the same and these rules parse every imported package again.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['index.ts', 'App.tsx'], rules: restrictImports([]) },
  ...LAYERS.map((directories, index) => ({
    files: directories.map((directory) => `${directory}/**/*.{ts,tsx}`),
    ignores: TEST_FILES,
    rules: restrictImports(LAYERS.slice(0, index).flat()),
  })),
  {
    files: ['App.tsx', ...LAYERS.flat().map((directory) => `${directory}/**/*.{ts,tsx}`)],
    ignores: ['constants/theme.ts', ...TEST_FILES],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: `Literal[value=${COLOR_PATTERN}]`,
          message: 'Colors belong in constants/theme.ts.',
        },
      ],
    },
  },
  // Playwright's fixture callback is named `use`, which the React rule takes for a hook.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);

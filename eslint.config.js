const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const CORE_DIRECTORIES = ['domain', 'config', 'theme', 'i18n'];
const NODE_DIRECTORIES = [...CORE_DIRECTORIES, 'api', 'storage', 'pdf', 'services'];

/** The import table of docs/architecture.md: what each directory of src/ may import from src/. */
const ALLOWED_IMPORTS = {
  domain: [],
  config: ['domain'],
  theme: ['domain'],
  i18n: ['domain'],
  api: ['domain', 'config'],
  platform: ['domain', 'config', 'theme'],
  storage: ['domain', 'config', 'platform'],
  pdf: ['domain', 'theme', 'i18n'],
  services: [...CORE_DIRECTORIES, 'api', 'platform', 'storage', 'pdf'],
  'components/ui': ['theme'],
};

const importZones = [
  ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowedDirectories]) => ({
    target: `./src/${directory}`,
    from: './src',
    except: [directory, ...allowedDirectories].map((name) => `./${name}`),
  })),
  { target: ['./src/*.tsx', './src/!(platform)/**'], from: './src/platform/native' },
  { target: ['./src', './index.tsx'], from: ['./dev', './bench', './e2e', './__tests__'] },
];

module.exports = defineConfig([
  { ignores: ['dist', 'output', 'android', 'ios', '**/.expo'] },
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      curly: ['error', 'multi-line'],
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      // TypeScript checks imported names, and these rules parse every imported package again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['{src,dev,bench}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', 'Buffer', 'crypto', 'document', 'process', 'window'],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks it; sort a copy.' },
        { property: 'throwIfAborted', message: 'React Native lacks it; use throwIfCancelled.' },
        { property: 'localeCompare', message: 'It is slow on Hermes; compare normalized text.' },
      ],
    },
  },
  {
    files: NODE_DIRECTORIES.map((directory) => `src/${directory}/**/*.ts`),
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(react|@?expo)', message: 'This layer runs in plain Node.' }] },
      ],
    },
  },
]);

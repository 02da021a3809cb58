import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const tests = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**', 'native-checks/**'];
const platforms = ['', '.native', '.ios', '.android', '.web'];

const notInHermes = [
  { property: 'toSorted', message: 'Hermes lacks it.' },
  { object: 'Object', property: 'groupBy', message: 'Hermes lacks it.' },
];
const iconIndex = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>; the index bundles every icon.',
};

/** A platform-neutral package: no UI code, no other package but `allowed`, no clock and no dice. */
const neutral = (name, allowed) => ({
  files: [`packages/${name}/**/*.ts`],
  ignores: tests,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          { group: ['react', 'react-*', 'expo', 'expo-*', 'node:*', '@/*'] },
          { group: ['@workout-timer/*', ...allowed.map((other) => `!@workout-timer/${other}`)] },
        ],
      },
    ],
    'no-restricted-globals': ['error', 'window', 'document', 'performance', 'structuredClone'],
    'no-restricted-properties': [
      'error',
      ...notInHermes,
      { object: 'Date', property: 'now', message: 'Pass the time in.' },
      { object: 'Math', property: 'random', message: 'Pass a seed in.' },
    ],
    'no-restricted-syntax': [
      'error',
      {
        selector: 'NewExpression[callee.name="Date"][arguments.length=0]',
        message: 'Pass the time in.',
      },
    ],
  },
});

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'test-results/', 'apps/*/ios/', 'apps/*/android/']),
  expo,
  {
    settings: {
      'import/ignore': ['node_modules'],
      'import/resolver': {
        typescript: {
          project: 'tsconfig.json',
          extensions: [...platforms.flatMap((os) => [`${os}.ts`, `${os}.tsx`]), '.js', '.json'],
        },
      },
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // The compiler checks these, and much faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['apps/**/*.{ts,tsx}', 'packages/app-core/**/*.{ts,tsx}'],
    ignores: [...tests, 'packages/app-core/theme/**'],
    rules: {
      'no-restricted-properties': ['error', ...notInHermes],
      'no-restricted-globals': ['error', 'structuredClone'],
      'no-restricted-imports': [
        'error',
        { paths: [iconIndex], patterns: ['@workout-timer/{mobile,tv,watch}', '**/apps/*'] },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/#[0-9a-fA-F]{6}/]', message: 'Use a theme token.' },
        {
          selector:
            'JSXElement[openingElement.name.name!="Text"] > JSXExpressionContainer > Literal[value=type(string)]',
          message: 'A phone refuses text outside a Text.',
        },
      ],
    },
  },
  {
    files: ['packages/app-core/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-imports': ['error', { paths: [iconIndex], patterns: ['@/*', '**/apps/*'] }],
    },
  },
  neutral('catalog', []),
  neutral('generator', ['catalog']),
  neutral('clock', ['catalog']),
  neutral('logbook', ['catalog']),
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: tests,
    languageOptions: { globals: globals.jest },
    // jest.mock factories run before imports, so they can only require.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);

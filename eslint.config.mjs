import js from '@eslint/js'
import reactHooks from 'eslint-plugin-react-hooks'
import { defineConfig, globalIgnores } from 'eslint/config'
import typescript from 'typescript-eslint'

/** A layer may import its own folders and those below it, and none above. */
const LAYERS = [
  ['dev', 'test', 'scripts'],
  ['lib'],
  ['layouts'],
  ['app'],
  ['components'],
  ['hooks'],
  ['stores', 'providers'],
  ['services'],
  ['repositories'],
  ['schemas'],
  ['rules', 'ports'],
  ['utils', 'i18n', 'constants'],
]

const NOT_ON_PHONES = [
  {
    name: 'expo-file-system',
    allowImportNames: ['Directory', 'File', 'FileMode', 'Paths'],
    message: 'The legacy calls are still exported, but throw.',
  },
  {
    name: 'react-native',
    importNames: ['Alert'],
    message: 'Use Dialog, which the PIN gate can cover.',
  },
]

const forbidding = (files, group, message) => ({
  files,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        paths: NOT_ON_PHONES,
        patterns: [{ group: [...group, '../*'], message }],
      },
    ],
  },
})

const above = (folder) =>
  LAYERS.slice(
    0,
    LAYERS.findIndex((layer) => layer.includes(folder)),
  )
    .flat()
    .map((name) => `@/${name}/*`)

const ONE_WAY = 'Imports run one way: see docs/architecture.md.'

export default defineConfig(
  globalIgnores(['**/dist', '**/dist-*', 'dev/public', 'android', 'ios']),
  js.configs.recommended,
  typescript.configs.strict,
  reactHooks.configs.flat.recommended,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      eqeqeq: 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      // React Navigation is typed through a global namespace and interface.
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'toReversed', 'toSpliced', 'groupBy'].map(
          (property) => ({
            property,
            message: 'Hermes may lack it.',
          }),
        ),
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: {
      sourceType: 'commonjs',
      globals: { __dirname: 'readonly', process: 'readonly' },
    },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  LAYERS.slice(1)
    .flat()
    .map((folder) =>
      forbidding([`${folder}/**/*.{ts,tsx}`], above(folder), ONE_WAY),
    ),
  forbidding(['index.ts'], above('lib'), ONE_WAY),
  forbidding(['app/root.tsx'], above('layouts'), ONE_WAY),
  forbidding(['types/*.ts'], above('schemas'), ONE_WAY),
  forbidding(
    ['components/ui/*.tsx'],
    [...above('components'), '@/rules/*', '@/types/*'],
    'These parts know nothing of bakeries.',
  ),
)

const js = require('@eslint/js');
const {
  createTypeScriptImportResolver,
} = require('eslint-import-resolver-typescript');
const i18next = require('eslint-plugin-i18next');
const {importX} = require('eslint-plugin-import-x');
const reactHooks = require('eslint-plugin-react-hooks');
const {defineConfig, globalIgnores} = require('eslint/config');
const globals = require('globals');
const typescript = require('typescript-eslint');

const sourcesIn = (...folders) => folders.map(name => `${name}/**/*.{ts,tsx}`);

const SCREENS = ['App.tsx', ...sourcesIn('components', 'stylesheets')];
const SHARED = sourcesIn('rules', 'models', 'translation');
const PHONE = [...SCREENS, ...SHARED, ...sourcesIn('services', 'assets')];
const SERVER = sourcesIn('server');

/** What each folder may import, besides itself and packages. */
const LAYERS = {
  translation: [],
  models: ['translation/resources/en/problems.ts'],
  rules: ['models', 'translation/resources/en/problems.ts'],
  server: [
    'rules',
    'models',
    'translation/resources/en/problems.ts',
    'package.json',
  ],
  services: ['rules', 'models', 'translation', 'app.json'],
  stylesheets: ['models'],
  components: [
    'services',
    'rules',
    'models',
    'stylesheets',
    'translation',
    'assets',
  ],
};
const zones = Object.entries(LAYERS).map(([folder, allowed]) => ({
  target: folder,
  from: '.',
  except: [folder, 'node_modules', ...allowed],
  message: `${folder}/ may import only: ${allowed.join(', ')}.`,
}));

const NOT_IN_HERMES =
  'Hermes, the engine on phones, lacks this, and Node hides that.';
const hermesGaps = [
  ...['toSorted', 'toReversed', 'toSpliced'].map(property => ({property})),
  ...[
    'PluralRules',
    'RelativeTimeFormat',
    'ListFormat',
    'Segmenter',
    'DisplayNames',
    'DurationFormat',
    'Locale',
  ].map(property => ({object: 'Intl', property})),
  {object: 'Object', property: 'groupBy'},
  {object: 'Map', property: 'groupBy'},
  {object: 'Array', property: 'fromAsync'},
].map(gap => ({...gap, message: NOT_IN_HERMES}));

const forbidPackages = (group, message) => ({
  'no-restricted-imports': ['error', {patterns: [{group, message}]}],
});
const REACT = ['react', 'react-*', '@react-*/*', 'expo', 'expo-*'];

module.exports = defineConfig(
  globalIgnores([
    'dist',
    '.expo',
    'ios',
    'android',
    'test-results',
    'data',
    'demo-data',
  ]),
  {linterOptions: {reportUnusedDisableDirectives: 'error'}},
  js.configs.recommended,
  {rules: {eqeqeq: 'error', 'no-warning-comments': 'error'}},
  {
    files: ['**/*.js'],
    languageOptions: {sourceType: 'commonjs', globals: globals.node},
  },
  {files: ['index.js'], languageOptions: {sourceType: 'module'}},
  {files: ['public/**/*.js'], languageOptions: {globals: globals.browser}},
  {files: ['__tests__/**/*.js'], languageOptions: {globals: globals.jest}},
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
    },
  },
  {
    files: [...PHONE, ...SERVER],
    plugins: {'import-x': importX},
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import-x/no-cycle': ['error', {ignoreExternal: true}],
      'import-x/no-restricted-paths': ['error', {basePath: __dirname, zones}],
    },
  },
  {
    files: PHONE,
    ignores: ['**/*.web.*'],
    rules: {
      'import-x/no-nodejs-modules': 'error',
      'no-restricted-properties': ['error', ...hermesGaps],
      'no-restricted-globals': [
        'error',
        ...['Buffer', 'crypto', 'document', 'localStorage'].map(name => ({
          name,
          message: NOT_IN_HERMES,
        })),
      ],
    },
  },
  {
    files: [...SERVER, ...sourcesIn('rules', 'models')],
    rules: {
      ...forbidPackages(REACT, 'This code also runs without React Native.'),
      // What the server loads must be installed with its package.
      'import-x/no-extraneous-dependencies': [
        'error',
        {devDependencies: sourcesIn('rules', 'models')},
      ],
    },
  },
  {
    files: sourcesIn('services'),
    ignores: sourcesIn('services/device'),
    rules: forbidPackages(
      REACT,
      'Services get the device through their ports.',
    ),
  },
  {
    files: SCREENS,
    plugins: {'react-hooks': reactHooks, i18next},
    rules: {
      ...forbidPackages(
        ['axios', 'expo-sqlite'],
        'Screens hold no SQL or HTTP.',
      ),
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          callees: {exclude: ['t', 'format\\w+', 'includes']},
          'jsx-attributes': {
            include: [
              'label',
              'title',
              'placeholder',
              'aria-label',
              'accessibilityLabel',
              'accessibilityHint',
            ],
          },
        },
      ],
    },
  },
  {
    files: sourcesIn('__tests__', 'e2e'),
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[object.name=/^(describe|it|test)$/][property.name="only"]',
          message: 'This would leave the other tests out.',
        },
      ],
    },
  },
);

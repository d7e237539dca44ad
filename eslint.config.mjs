import js from '@eslint/js';
import jest from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

/** The directories of `src/` that each directory may import. */
const ALLOWED_LAYERS = {
  domain: [],
  platform: ['domain'],
  theme: ['platform'],
  i18n: ['domain'],
  services: ['platform', 'domain'],
  state: ['services', 'i18n', 'platform', 'domain'],
  components: ['theme', 'i18n', 'platform', 'domain'],
  screens: ['components', 'state', 'services', 'theme', 'i18n', 'platform', 'domain'],
  app: ['screens', 'components', 'state', 'services', 'theme', 'i18n', 'platform', 'domain'],
};

const UI_PACKAGES = 'react|react-native[^/]*|@react-navigation';
const STORE_PACKAGES = '@reduxjs|react-redux|redux-persist';
const FORBIDDEN_PACKAGES = {
  domain: `${UI_PACKAGES}|${STORE_PACKAGES}|uuid`,
  services: `${UI_PACKAGES}|${STORE_PACKAGES}`,
  state: 'react-native[^/]*',
  components: STORE_PACKAGES,
};

const NATIVE_ONLY_PACKAGES = [
  '@dr.pogodin',
  '@notifee',
  '@react-native-(async-storage|community|documents)',
  'react-native-(bootsplash|haptic-feedback|html-to-pdf|keychain|localize|quick-[a-z0-9]+|share|webview)',
].join('|');

const TOOLING_IMPORTS = {
  regex: '^(\\.\\./)+(dev|test|bench)/|^node:',
  message: 'src/ ships to phones.',
};

function createLayerConfig(layer) {
  const forbiddenLayers = Object.keys(ALLOWED_LAYERS).filter(
    other => other !== layer && !ALLOWED_LAYERS[layer].includes(other),
  );
  const patterns = [
    TOOLING_IMPORTS,
    {
      regex: `^(${NATIVE_ONLY_PACKAGES})(/|$)|^\\..*/native/`,
      message: 'Use PlatformServices; only src/platform/native/ imports native-only code.',
    },
    {
      regex: `^(\\.\\./)+(${forbiddenLayers.join('|')})/`,
      message: `${layer}/ may import only: ${ALLOWED_LAYERS[layer].join(', ')}.`,
    },
  ];
  if (FORBIDDEN_PACKAGES[layer]) {
    patterns.push({
      regex: `^(${FORBIDDEN_PACKAGES[layer]})(/|$)`,
      message: `${layer}/ must not depend on this package.`,
    });
  }
  return {
    files: [`src/${layer}/**`],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: ['date-fns', '@brazilian-utils/brazilian-utils'].map(name => ({
            name,
            message: 'Import by subpath: Metro does no tree shaking.',
          })),
          patterns,
        },
      ],
    },
  };
}

export default [
  {
    ignores: [
      'android/',
      'ios/',
      'build/',
      'coverage/',
      'screenshots/',
      'test-results/',
      'vendor/',
    ],
  },
  js.configs.recommended,
  ...typescript.configs.recommended,
  {
    plugins: { 'react-hooks': reactHooks },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        {
          name: 'Intl',
          message: 'Hermes implements only part of Intl, and its output varies by device.',
        },
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'fromAsync', 'fromBase64'].map(property => ({
          property,
          message: 'Hermes lacks it.',
        })),
        { property: 'localeCompare', message: 'It is very slow on Android; compare with <.' },
      ],
    },
  },
  ...Object.keys(ALLOWED_LAYERS).map(createLayerConfig),
  {
    files: ['src/platform/native/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: '@react-native-async-storage/async-storage',
              importNames: ['default'],
              message: 'The default export is the legacy store; use createAsyncStorage.',
            },
          ],
          patterns: [
            TOOLING_IMPORTS,
            {
              regex: '^(\\.\\./)+(app|screens|components|state|services|theme|i18n)/',
              message: 'platform/ may import only: domain.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: [...TEST_FILES, 'src/platform/native/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'Read the time from the injected clock.',
        },
        {
          selector:
            "ObjectExpression:has(> Property[key.name='flexGrow'][value.value>0]) > Property[key.name='flexShrink'][value.value>0]",
          message:
            "With both flexGrow and flexShrink, Yoga ignores flexBasis and the row never wraps; use maxWidth: '100%' or flex: 1.",
        },
      ],
    },
  },
  {
    ...jest.configs['flat/recommended'],
    files: TEST_FILES,
    ignores: ['test/e2e/**', 'test/fixtures/**'],
    rules: {
      ...jest.configs['flat/recommended'].rules,
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect', 'expect*'] }],
    },
  },
];

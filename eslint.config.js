const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts'];
const HERMES_MESSAGE = 'Hermes does not implement this API.';

const BARREL_IMPORTS = [
  'lodash',
  'lucide-react-native',
  '@expo-google-fonts/montserrat',
  '@gluestack-ui/themed',
].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import the single module, not the barrel.',
}));
const RAW_CONTROL_IMPORTS = {
  name: 'react-native',
  importNames: ['Text', 'TextInput', 'Pressable', 'Modal', 'Switch', 'Button', 'Alert'],
  allowTypeImports: true,
  message: 'Use the component in components/ui.',
};
const GLUESTACK_IMPORTS = {
  group: ['@gluestack-ui/*', '@gluestack-style/*'],
  message: 'Only components/ui imports gluestack.',
};
const DEVICE_MODULE_IMPORTS = {
  regex:
    '^(@react-native-async-storage/|idb-keyval|expo-(audio|crypto|document-picker|file-system|haptics|image-manipulator|image-picker|keep-awake|key-event|linking|localization|print|sharing|speech|splash-screen)|@/services/(native|web)/)',
  message: 'Only services/ imports a device module. Use the injected Services.',
};
const TOOLING_IMPORTS = {
  regex: '^(@/|(\\.\\.?/)+)(dev|test|e2e|bench|scripts)/',
  message: 'Production code must not import tooling.',
};
const FRAMEWORK_IMPORTS = {
  regex: '^(react|expo|@expo|@reduxjs)',
  message: 'lib/ is pure TypeScript.',
};

function banLayers(...layers) {
  return {
    regex: `^(@/|(\\.\\./)+)(${layers.join('|')})/`,
    message: 'Imports point one way: app, components, hooks, store, lib.',
  };
}

function restrictImports(files, patterns, paths = [RAW_CONTROL_IMPORTS]) {
  const options = {
    paths: [...BARREL_IMPORTS, ...paths],
    patterns: [TOOLING_IMPORTS, ...patterns],
  };
  return { files, ignores: TEST_FILES, rules: { 'no-restricted-imports': ['error', options] } };
}

const FEATURE_PATTERNS = [GLUESTACK_IMPORTS, DEVICE_MODULE_IMPORTS];

module.exports = defineConfig([
  globalIgnores([
    '**/dist*/',
    'dev/public/',
    '**/.expo/',
    '.cache/',
    'android/',
    'ios/',
    'test-results/',
    'public/vendor/',
  ]),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // tsc checks these, and the rules parse every imported package to do the same.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parser: typescriptEslint.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: ['index.ts', '{app,components,constants,hooks,lib,locales,services,store}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket', 'Iterator'],
      'no-restricted-properties': [
        'error',
        {
          property: 'formState',
          message: 'The React Compiler caches this read. Use useFormState.',
        },
        { property: 'watch', message: 'The React Compiler caches this call. Use useWatch.' },
        { property: 'toSorted', message: HERMES_MESSAGE },
        { property: 'toBase64', message: HERMES_MESSAGE },
        ...[
          ['Object', 'groupBy'],
          ['Map', 'groupBy'],
          ['Array', 'fromAsync'],
          ['Uint8Array', 'fromBase64'],
          ['Intl', 'PluralRules'],
          ['Intl', 'RelativeTimeFormat'],
          ['Intl', 'ListFormat'],
          ['Intl', 'Segmenter'],
        ].map(([object, property]) => ({ object, property, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[property.name=/^(map|filter|find|some|every|reduce|flatMap|forEach|take|drop|toArray)$/] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]',
          message: 'Hermes does not implement iterator helpers. Spread the iterator first.',
        },
      ],
    },
  },
  restrictImports(['index.ts', '{app,constants,locales}/**'], FEATURE_PATTERNS),
  restrictImports(['components/**'], [...FEATURE_PATTERNS, banLayers('app')]),
  restrictImports(['components/ui/**'], [DEVICE_MODULE_IMPORTS, banLayers('app', 'store')], []),
  restrictImports(['hooks/**'], [...FEATURE_PATTERNS, banLayers('app', 'components')]),
  restrictImports(['store/**'], [...FEATURE_PATTERNS, banLayers('app', 'components', 'hooks')]),
  restrictImports(
    ['services/**'],
    [GLUESTACK_IMPORTS, banLayers('app', 'components', 'hooks', 'store')],
  ),
  restrictImports(
    ['lib/**'],
    [...FEATURE_PATTERNS, FRAMEWORK_IMPORTS, banLayers('app', 'components', 'hooks', 'store')],
  ),
]);

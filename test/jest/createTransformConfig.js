const escapeRegExp = require('lodash/escapeRegExp');
const { join } = require('node:path');

const TEST_DIRECTORY_PATTERN = escapeRegExp(join(__dirname, '../'));

const JAVASCRIPT_PARSER = { syntax: 'ecmascript', jsx: true };
const TYPESCRIPT_PARSER = { syntax: 'typescript' };
const FLOW_PARSER = { syntax: 'flow', jsx: true, all: true, components: true, enums: true };

/** Like Metro's inlineRequires: a test file compiles and evaluates only the modules that it uses. */
const LAZY_IMPORT_CONFIG = { patterns: ['.*'] };

function createSwcTransform(
  platform,
  { parser, lazy = LAZY_IMPORT_CONFIG, reactCompiler = false },
) {
  const transform = {
    react: { runtime: 'automatic' },
    reactCompiler,
    // React Native's classes redeclare inherited fields, which must be assigned and not redefined.
    useDefineForClassFields: false,
    optimizer: { globals: { vars: { 'process.env.EXPO_OS': JSON.stringify(platform) } } },
  };
  // Jest reads a module's inline source map again for every test file, so the maps are kept small.
  const sourceMapOptions = { inputSourceMap: false, inlineSourcesContent: false };
  return ['@swc/jest', { jsc: { parser, transform }, module: { lazy }, ...sourceMapOptions }];
}

function createBabelTransform(platform) {
  // What Metro tells Expo's Babel preset for a phone build.
  const caller = {
    name: 'metro',
    bundler: 'metro',
    platform,
    engine: 'hermes',
    supportsReactCompiler: true,
  };
  return ['babel-jest', { caller }];
}

/** Returns Jest's `transform` option. The first pattern that matches a file's path applies. */
function createTransformConfig(platform) {
  return {
    // These call Reanimated's hooks, which need the worklets plugin. It exists only for Babel.
    '/(components/player/stage|node_modules/react-native-sortables)/':
      createBabelTransform(platform),
    '/node_modules/@?react-native/.+\\.js$': createSwcTransform(platform, { parser: FLOW_PARSER }),
    '/node_modules/.+\\.tsx?$': createSwcTransform(platform, { parser: TYPESCRIPT_PARSER }),
    // Test helpers register their hooks and mocks on import.
    [`(${TEST_DIRECTORY_PATTERN}.+|\\.test)\\.tsx?$`]: createSwcTransform(platform, {
      parser: TYPESCRIPT_PARSER,
      lazy: false,
    }),
    '\\.tsx?$': createSwcTransform(platform, { parser: TYPESCRIPT_PARSER, reactCompiler: true }),
    '\\.m?jsx?$': createSwcTransform(platform, { parser: JAVASCRIPT_PARSER }),
  };
}

module.exports = { createTransformConfig };

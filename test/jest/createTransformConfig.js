const JAVASCRIPT_PARSER = { syntax: 'ecmascript', jsx: true };
const TYPESCRIPT_PARSER = { syntax: 'typescript' };
const FLOW_PARSER = { syntax: 'flow', jsx: true, all: true, components: true, enums: true };

/** Like Metro's inlineRequires: a test file compiles and evaluates only the modules that it uses. */
const ALL_IMPORTS = { patterns: ['.*'] };

function createSwcTransform(platform, { parser, lazy = ALL_IMPORTS, reactCompiler = false }) {
  const transform = {
    react: { runtime: 'automatic' },
    reactCompiler,
    // Expo's Babel preset also assigns class fields and inlines the platform.
    useDefineForClassFields: false,
    optimizer: {
      simplify: false,
      globals: { envs: [], vars: { 'process.env.EXPO_OS': JSON.stringify(platform) } },
    },
  };
  return [
    '@swc/jest',
    {
      jsc: { parser, transform, target: 'es2021' },
      module: { lazy },
      inputSourceMap: false,
      inlineSourcesContent: false,
    },
  ];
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
    // These define worklets, for which only Babel has a plugin.
    '/(components/player/stage|node_modules/react-native-sortables)/':
      createBabelTransform(platform),
    '/node_modules/@?react-native/.+\\.js$': createSwcTransform(platform, { parser: FLOW_PARSER }),
    '/node_modules/.+\\.tsx?$': createSwcTransform(platform, { parser: TYPESCRIPT_PARSER }),
    // Test helpers register their hooks and mocks on import.
    '(/test/.+|\\.test)\\.tsx?$': createSwcTransform(platform, {
      parser: TYPESCRIPT_PARSER,
      lazy: false,
    }),
    '\\.tsx?$': createSwcTransform(platform, { parser: TYPESCRIPT_PARSER, reactCompiler: true }),
    '\\.m?jsx?$': createSwcTransform(platform, { parser: JAVASCRIPT_PARSER }),
  };
}

module.exports = { createTransformConfig };

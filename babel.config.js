/** Like Metro's inlineRequires: a test file compiles and evaluates only the modules that it uses. */
const LAZY_IMPORTS_OVERRIDE = {
  // Test helpers register their hooks and mocks on import.
  exclude: ['./test', /\.test\.tsx?$/],
  presets: [['babel-preset-expo', { lazyImports: () => true }]],
};

module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  overrides: api.env('test') ? [LAZY_IMPORTS_OVERRIDE] : [],
});

const remapping = require('@jridgewell/remapping');
const { minifySync } = require('@swc/core');

/** A Metro minifier. The default, Terser, takes a quarter of the time of an export. */
function minifyWithSwc({ code, map, reserved }) {
  const result = minifySync(code, {
    module: false,
    compress: true,
    // Every module then gets the same short names, which makes the gzipped bundle smaller.
    mangle: { reserved, disableCharFreq: true },
    format: { asciiOnly: true, comments: 'some' },
    sourceMap: true,
  });
  return { code: result.code, map: remapping([result.map, map], () => null) };
}

module.exports = minifyWithSwc;

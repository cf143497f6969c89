const remapping = require('@jridgewell/remapping');
const { minifySync } = require('oxc-minify');

/** Oxc as Metro's minifier. Terser, the usual one, takes a quarter of the web app's build. */
module.exports = ({ filename, code, map, reserved, config }) => {
  const result = minifySync('module.js', code, {
    ...config,
    mangle: { reserved },
    sourcemap: Boolean(map),
  });
  const [error] = result.errors;
  if (error) throw new Error(`${filename}: ${error.message}`);
  return { code: result.code, map: map && remapping([result.map, map], () => null) };
};

const { dirname, join } = require('node:path');

const ZOD_LOCALES = join(dirname(require.resolve('zod/v4/locales')), 'index.');
const DATE_FNS_TZ = dirname(require.resolve('date-fns-tz/package.json'));

/** Metro keeps every export of whatever is imported. This leaves out the largest that nothing calls. */
module.exports = (resolve) => (context, name, platform) => {
  // date-fns-tz imports all of date-fns for this one function.
  if (name === 'date-fns' && context.originModulePath.startsWith(DATE_FNS_TZ)) {
    return resolve(context, 'date-fns/getDefaultOptions', platform);
  }
  // Its resolvers would bring a second copy, as CommonJS.
  if (name === 'react-hook-form') return resolve({ ...context, isESMImport: true }, name, platform);

  // `z.locales` is sixty languages. Zod imports its English separately.
  const resolved = resolve(context, name, platform);
  return resolved.filePath?.startsWith(ZOD_LOCALES) ? { type: 'empty' } : resolved;
};

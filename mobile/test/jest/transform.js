const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const babelJest = require('babel-jest');
const removeFlowTypes = require('flow-remove-types');
const sucrase = require('sucrase');

const NEEDS_BABEL = [
  // Values that Expo writes in, the platform among them.
  /process\.env\.EXPO_/,
  // Specs of native views.
  /export default codegenNativeComponent/,
  // Flow that is more than types.
  /^(export (default )?)?(component|hook) \w+[<(]/m,
  // A private field with no value, which would go with the fields that only declare a type.
  /^ +#\w+: [^=]+;$/m,
];
const MAY_HAVE_WORKLETS = /from 'react-native-(reanimated|gesture-handler|worklets)'/;

const needsBabel = (source, path) =>
  NEEDS_BABEL.some((pattern) => pattern.test(source)) ||
  (!path.includes('node_modules') && MAY_HAVE_WORKLETS.test(source));

/** Both tools leave each line where it was, so stack traces need no source map. */
function toCommonJs(source, path) {
  const isFlow = path.endsWith('.js') && /@(no)?flow/.test(source);
  const code = isFlow
    ? removeFlowTypes(source, { all: true, ignoreUninitializedFields: true }).toString()
    : source;
  return sucrase.transform(code, {
    transforms: [
      'imports',
      'jest',
      ...(/\.tsx?$/.test(path) ? ['typescript'] : []),
      ...(path.endsWith('.ts') ? [] : ['jsx']),
    ],
    disableESTransforms: true,
    jsxRuntime: 'automatic',
    jsxImportSource: 'react-native-css-interop',
    production: true,
  });
}

const hash = (...parts) => createHash('sha1').update(parts.join('\0')).digest('hex');
const TOOLS = hash(
  readFileSync(__filename),
  readFileSync(require.resolve('../../../package-lock.json')),
);

/** Babel takes a minute for each platform, though few files need more than types and JSX taken out. */
exports.createTransformer = (babelOptions) => {
  const babel = babelJest.createTransformer(babelOptions);
  return {
    getCacheKey: (source, path, options) =>
      hash(
        TOOLS,
        path,
        needsBabel(source, path)
          ? // The config names the files of this run, which have no bearing on the code.
            babel.getCacheKey(source, path, { ...options, configString: '' })
          : source,
        options.instrument,
      ),
    process: (source, path, options) =>
      needsBabel(source, path)
        ? babel.process(source, path, { ...options, instrument: false })
        : toCommonJs(source, path),
  };
};

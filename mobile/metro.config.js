const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');
const { version } = require('../package.json');
const guardedResolver = require('./plugins/guardedResolver');

const config = getDefaultConfig(__dirname);

// In a browser, expo-sqlite is WebAssembly.
config.resolver.assetExts.push('wasm');

// A browser runs each module when it is first used, rather than all of them at the start.
const { getTransformOptions } = config.transformer;
config.transformer.getTransformOptions = async (entries, options, ...rest) => {
  const { transform } = await getTransformOptions(entries, options, ...rest);
  return { transform: { ...transform, inlineRequires: options.platform === 'web' } };
};

config.transformer.minifierPath = require.resolve('./plugins/minifier');
config.transformer.minifierConfig = {
  compress: { target: 'es2020' },
  codegen: { asciiOnly: true, legalComments: 'inline' },
};
// Or Metro shortens each module's parameters, which the minifier does in a fraction of the time.
config.transformer.optimizationSizeLimit = 0;

// These values are written into the code, but Metro's cache does not notice when they change.
config.cacheVersion = JSON.stringify([
  version,
  Object.entries(process.env)
    .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
    .sort(),
]);

const resolve = guardedResolver(process.env);
const entry = require.resolve('./index.ts');
const root = process.env.APP_VARIANT === 'development' ? './dev/DevApp' : './App';

config.resolver.resolveRequest = (context, name, platform) => {
  if (context.originModulePath === entry && name === './App')
    return resolve(context, root, platform);
  // Its Zod resolver asks with `require`, which would bring a phone its other build as well.
  if (name === 'react-hook-form') return resolve({ ...context, isESMImport: true }, name, platform);
  return resolve(context, name, platform);
};

module.exports = withNativeWind(config, {
  input: './global.css',
  configPath: './tailwind.config.ts',
  inlineRem: 16,
});

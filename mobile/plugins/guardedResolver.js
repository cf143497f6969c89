const { join, sep } = require('node:path');

const DEV_FOLDERS = ['../dev', '../../dev'].map((folder) => join(__dirname, folder, sep));

/** Metro's resolver, but it stops a phone bundle with no server and a release that imports dev/. */
module.exports = (env) => (context, name, platform) => {
  if (['ios', 'android'].includes(platform) && !env.EXPO_PUBLIC_API_URL) {
    throw new Error('Set EXPO_PUBLIC_API_URL to the https:// address of your server.');
  }
  const resolved = context.resolveRequest(context, name, platform);
  const isDevFile = DEV_FOLDERS.some((folder) => resolved.filePath?.startsWith(folder));
  if (isDevFile && env.APP_VARIANT !== 'development') {
    throw new Error(`A release cannot hold ${resolved.filePath}.`);
  }
  return resolved;
};

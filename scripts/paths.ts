import { join } from 'node:path';

export const ROOT = join(import.meta.dirname, '..');

export const inRoot = (...parts: string[]): string => join(ROOT, ...parts);

/** Where the fonts for PDFs lie until a build copies them. */
export const FONT_PACKAGES = inRoot('node_modules/@expo-google-fonts');

/** For a server that runs from its source. Its threads must have been built. */
export const SERVER_FOLDERS = {
  dataDir: inRoot('server/data'),
  fontsDir: FONT_PACKAGES,
  threadsDir: inRoot('dist/server/threads'),
};

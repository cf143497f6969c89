import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { glob } from 'tinyglobby';
import { writeWebFonts } from './web-fonts';

const STYLESHEET = /<link rel="stylesheet"[^>]*>/g;
/** What the later parts share. Expo's page asks for it at once, though no first screen uses it. */
const SHARED_CODE = /<script src="[^"]*__common-[^>]*><\/script>/;
const MAP_STYLES = /<link [^>]*\/css\/(leaflet|map)-[^>]*>/g;

/** For mobile/src/platform/laterFiles.ts. */
async function listFiles(folder: string, name: string, patterns: string[]) {
  const paths = (await glob(patterns, { cwd: folder })).sort();
  if (paths.length !== patterns.length) throw new Error(`Expected one each of ${patterns.join()}.`);
  return `<meta name="${name}" content="${paths.map((path) => `/app/${path}`).join(' ')}">`;
}

/** Gives Expo's page its fonts, and lets its splash and first screen wait for nothing else. */
export async function finishWebPage(folder: string): Promise<void> {
  const file = join(folder, 'index.html');
  const page = (await readFile(file, 'utf8')).replace(SHARED_CODE, '').replace(MAP_STYLES, '');
  const stylesheets = page.match(STYLESHEET) ?? [];
  const head = await Promise.all([
    listFiles(folder, 'shared-code', ['_expo/**/__common-*.js']),
    listFiles(folder, 'sqlite-files', ['_expo/**/worker-*.js', 'assets/**/*.wasm']),
    listFiles(folder, 'map-styles', ['_expo/**/leaflet-*.css', '_expo/**/map-*.css']),
    writeWebFonts(folder),
  ]);
  await writeFile(
    file,
    page
      .replace(STYLESHEET, '')
      .replace('</head>', `${head.join('')}</head>`)
      .replace('<script', `${stylesheets.join('')}<script`),
  );
}

import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { writeWebFonts } from './web-fonts';

const STYLESHEET = /<link rel="stylesheet"[^>]*>/g;

/** Gives Expo's page its fonts, and lets its splash show before the stylesheets have come. */
export async function finishWebPage(folder: string): Promise<void> {
  const file = join(folder, 'index.html');
  const page = await readFile(file, 'utf8');
  const stylesheets = page.match(STYLESHEET) ?? [];
  await writeFile(
    file,
    page
      .replace(STYLESHEET, '')
      .replace('</head>', `${await writeWebFonts(folder)}</head>`)
      .replace('<script', `${stylesheets.join('')}<script`),
  );
}

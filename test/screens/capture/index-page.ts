import { readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { SCENES } from '../catalogue';
import { PICTURES, STATES } from './folder';

const STYLE = `body { margin: 24px; background: #e2e6ec; font: 14px system-ui }
div { display: flex; gap: 12px; align-items: start; overflow-x: auto }
figure { margin: 0 } img { zoom: 0.6; border-radius: 16px }`;

const figure = (file: string, state: string) =>
  `<figure><figcaption>${state}</figcaption><a href="${file}"><img src="${file}" alt="${file}" loading="lazy"></a></figure>`;

/** One row for each screen and sheet that has pictures. Returns the page's path. */
export async function writeIndexPage(): Promise<string> {
  const taken = new Set(await readdir(PICTURES));
  const names = SCENES.flatMap(({ name, sheets = [] }) => [
    name,
    ...sheets.map((sheet) => `${name}--${sheet.name}`),
  ]);
  const rows = names.flatMap((name) => {
    const figures = STATES.flatMap((state) => {
      const file = `${name}.${state}.png`;
      return taken.has(file) ? figure(file, state) : [];
    });
    return figures.length > 0 ? `<h2 id="${name}">${name}</h2><div>${figures.join('')}</div>` : [];
  });
  const head = `<!doctype html><meta charset="utf-8"><title>Mendlane’s screens</title>`;
  const path = join(PICTURES, 'index.html');
  await writeFile(path, [head, `<style>${STYLE}</style>`, ...rows].join('\n'));
  return path;
}

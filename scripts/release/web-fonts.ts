import { createHash } from 'node:crypto';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import RANGES from '@fontsource-variable/plus-jakarta-sans/unicode.json' with { type: 'json' };
import GLYPHS from '@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json' with { type: 'json' };
import { glob } from 'tinyglobby';
import { inRoot } from '../paths';

/** Named as on the phone, where each weight is a family. */
const WEIGHTS = ['400Regular', '600SemiBold', '700Bold', '800ExtraBold'];

const readPackaged = (name: string) => readFile(new URL(import.meta.resolve(name)));

async function publish(folder: string, name: string, font: Buffer) {
  const path = `fonts/${name}.${createHash('md5').update(font).digest('hex')}.woff2`;
  await mkdir(join(folder, 'fonts'), { recursive: true });
  await writeFile(join(folder, path), font);
  return `/app/${path}`;
}

const readLetters = (name: string) =>
  readPackaged(`@fontsource-variable/plus-jakarta-sans/files/${name}.woff2`);

async function subset(font: Buffer, text: string, variationAxes?: Record<string, number>) {
  const { default: subsetFont } = await import('subset-font');
  return subsetFont(font, text, { targetFormat: 'woff2', variationAxes });
}

/** The splash's one word. The other fonts come while the app's code starts, when the line is free. */
async function wordmark(folder: string) {
  const latin = await readLetters('plus-jakarta-sans-latin-wght-normal');
  const url = await publish(folder, 'wordmark', await subset(latin, 'Mendlane', { wght: 800 }));
  return `<style>@font-face{font-family:wordmark;font-weight:800;font-display:swap;src:url(${url})}</style>`;
}

/** A browser fetches a range's file only once it has one of its letters to show. */
async function letters(folder: string, [script, range]: [string, string]) {
  const name = `plus-jakarta-sans-${script}-wght-normal`;
  const url = await publish(folder, name, await readLetters(name));
  const faces = WEIGHTS.map(
    (weight) =>
      `@font-face{font-family:PlusJakartaSans_${weight};font-weight:${parseInt(weight)};` +
      `font-display:swap;src:url(${url});unicode-range:${range}}`,
  );
  return `<style>${faces.join('')}</style>`;
}

/** Keeps each icon whose name is quoted in the source, much as Tailwind keeps classes. */
async function icons(folder: string) {
  const files = await glob('**/*.{ts,tsx}', { cwd: inRoot('mobile/src'), absolute: true });
  const source = (await Promise.all(files.map((file) => readFile(file, 'utf8')))).join();
  const quoted = new Set(source.match(/(?<=['"])[a-z\d-]+(?=['"])/g));
  const used = Object.entries(GLYPHS)
    .filter(([name]) => quoted.has(name))
    .map(([name, code]) => ({ name, glyph: String.fromCodePoint(code) }));

  const whole = await readPackaged('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
  const glyphs = used.map(({ glyph }) => glyph).join('');
  const url = await publish(folder, 'ionicons', await subset(whole, glyphs));
  const rules = [
    `@font-face{font-family:ionicons;font-display:block;src:url(${url})}`,
    ...used.map(({ name, glyph }) => `[data-icon=${name}]::before{content:"${glyph}"}`),
  ];
  return `<style>${rules.join('')}</style>`;
}

/** Writes the browser's fonts, and returns the markup that declares them. */
export async function writeWebFonts(folder: string): Promise<string> {
  const scripts = Object.entries(RANGES).map((script) => letters(folder, script));
  return (await Promise.all([...scripts, wordmark(folder), icons(folder)])).join('');
}

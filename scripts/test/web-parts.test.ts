import { readFileSync } from 'node:fs';
import { build } from 'esbuild';
import { expect, test } from 'vitest';
import { en } from '../../mobile/src/locales/en';
import { firstWords } from '../../mobile/src/locales/firstWords.web';
import { inRoot, ROOT } from '../paths';

const LIBRARY = /^(?!@mendlane|@context|@\/|\.)/;

const { metafile } = await build({
  absWorkingDir: ROOT,
  entryPoints: ['./mobile/index.ts'],
  bundle: true,
  write: false,
  metafile: true,
  logLevel: 'error',
  resolveExtensions: ['.web.tsx', '.web.ts', '.tsx', '.ts'],
  loader: { '.css': 'empty', '.png': 'empty' },
  plugins: [
    {
      name: 'libraries',
      setup: ({ onResolve }) =>
        onResolve({ filter: /./ }, ({ path }) => (LIBRARY.test(path) ? { external: true } : null)),
    },
  ],
});

/** The files and libraries that must have come before this file can run. */
function neededBy(root: string) {
  const needed = new Set([root]);
  for (const file of needed) {
    for (const { path, kind } of metafile.inputs[file]?.imports ?? []) {
      if (kind !== 'dynamic-import') needed.add(path);
    }
  }
  expect(needed.size).toBeGreaterThan(1);
  return [...needed];
}

const first = neededBy('mobile/index.ts');
const [map, customer, staff] = [
  'components/discovery/map/browser/BrowserMap.tsx',
  'navigation/laterCode.ts',
  'navigation/staffCode.ts',
].map((root) => neededBy(`mobile/src/${root}`).filter((file) => !first.includes(file)));

test('the first screens and the map say none of the English that comes later', () => {
  const later = Object.keys(en).filter((name) => !(name in firstWords));
  const key = new RegExp(`(?<=['"\`])(${later.join('|')})\\.[\\w$]+`, 'g');
  const said = [...first, ...map]
    .filter((file) => file in metafile.inputs)
    .flatMap((file) => readFileSync(inRoot(file), 'utf8').match(key) ?? []);
  expect(later).toContain('reports');
  expect(said).toEqual([]);
});

test('the map shares nothing with the later parts, since it loads without their shared code', () => {
  expect(map.filter((file) => [...customer, ...staff].includes(file))).toEqual([]);
});

test('a visitor downloads no form library, and a customer no staff screen', () => {
  const forStaff = (file: string) => /screens\/(shop|bench)\/(?!Tag)/.test(file);
  expect(first).not.toContain('react-hook-form');
  expect([...first, ...customer].filter(forStaff)).toEqual([]);
  expect(staff.filter(forStaff)).toContain('mobile/src/screens/bench/QueueScreen.tsx');
});

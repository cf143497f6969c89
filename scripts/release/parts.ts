import { chmod, cp } from 'node:fs/promises';
import { join } from 'node:path';
import { build, type BuildOptions } from 'esbuild';
import { glob } from 'tinyglobby';
import manifest from '../../package.json' with { type: 'json' };
import { FONT_FILES } from '../../server/src/pdf/font-files';
import { FONT_PACKAGES, inRoot, ROOT } from '../paths';
import { expoExport } from './expo-export';
import { LAUNCHER } from './launcher';
import { precompress } from './precompress';
import { writeServiceWorker } from './service-worker';
import { finishWebPage } from './web-page';

export interface Part {
  /** Its folder in dist/. */
  name: string;
  label: string;
  /** Globs for every file that it is made from. */
  inputs: string[];
  write: (outDir: string) => Promise<void>;
}

const bundle = (options: BuildOptions) =>
  build({
    absWorkingDir: ROOT,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(manifest.dependencies),
    ...options,
  });

export const PARTS: Part[] = [
  {
    name: 'server',
    label: 'Building the server',
    inputs: ['server/src/**', 'domain/{src,locales}/**', 'package*.json'],
    async write(outDir) {
      await Promise.all([
        bundle({ entryPoints: ['server/src/cli.ts'], outdir: outDir, banner: { js: LAUNCHER } }),
        bundle({ entryPoints: ['server/src/threads/*.ts'], outdir: join(outDir, 'threads') }),
      ]);
      await chmod(join(outDir, 'cli.js'), 0o755);
    },
  },
  {
    name: 'data',
    label: 'Copying the place table',
    inputs: ['server/data/**'],
    async write(outDir) {
      const cwd = inRoot('server/data');
      for (const file of await glob(['**', '!**/*.ts'], { cwd })) {
        await cp(join(cwd, file), join(outDir, file));
      }
    },
  },
  {
    name: 'fonts',
    label: 'Copying the fonts for PDFs',
    inputs: ['server/src/pdf/font-files.ts', 'package-lock.json'],
    async write(outDir) {
      const fonts = Object.values(FONT_FILES);
      const licences = fonts.map((font) => join(font, '../../LICENSE_FONT'));
      for (const file of [...fonts, ...licences]) {
        await cp(join(FONT_PACKAGES, file), join(outDir, file));
      }
    },
  },
  {
    name: 'web',
    label: 'Building the web app (a minute or so)',
    inputs: [
      'mobile/**',
      '!mobile/{android,dev,dist,ios,node_modules,test}/**',
      'domain/{src,locales}/**',
      'package*.json',
    ],
    async write(outDir) {
      await expoExport({ platforms: ['web'], outDir });
      await finishWebPage(outDir);
      await writeServiceWorker(outDir);
      await precompress(outDir);
    },
  },
];

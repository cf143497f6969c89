import { mkdir, rm } from 'node:fs/promises';
import { program } from 'commander';
import { PICTURES } from '../test/screens/capture/folder';
import { writeIndexPage } from '../test/screens/capture/index-page';
import { ensureChromium } from './chromium';
import { buildRelease } from './release/build-release';
import { runProgram } from './run-program';
import { runCommand } from './terminal';

const { args: names } = program
  .name('npm run screens --')
  .description('Pictures every screen and sheet of the release build, in each of its states.')
  .argument('[names...]', 'only the scenes whose names hold one of these')
  .option('--no-build', 'use dist/ as it stands')
  .parse();

await runCommand(async () => {
  await ensureChromium();
  if (program.opts<{ build: boolean }>().build) await buildRelease();
  if (names.length === 0) await rm(PICTURES, { recursive: true, force: true });
  await mkdir(PICTURES, { recursive: true });

  // Playwright matches against the file's name too, which comes before the scene's.
  const only = `--grep=(${names.join('|')})\\S*$`;
  const config = '--config=test/screens/capture/playwright.config.ts';
  await runProgram('playwright', ['test', config, only], { live: true }).finally(async () =>
    console.log(`The pictures are in ${await writeIndexPage()}`),
  );
});

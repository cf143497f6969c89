// Builds the release when npm packs this package or installs it from git, which skips `prepack`.
// npm also runs this after installing a checkout's own packages, and that needs no build.
import { spawnSync } from 'node:child_process';
import { realpathSync } from 'node:fs';
import { basename } from 'node:path';

const { npm_command, npm_config_global, npm_config_local_prefix = '.' } = process.env;
const here = process.cwd();

// npm hands --global on to the install that prepares its clone, and would then report success
// with only a link to the deleted clone in place.
if (npm_config_global && basename(here).startsWith('git-clone')) {
  console.error('Install from git in two steps: npm install --global "$(npm pack --silent URL)"');
  process.exit(1);
}

const installsOwnPackages =
  /^(install|ci)/.test(npm_command) &&
  !npm_config_global &&
  realpathSync(npm_config_local_prefix) === here;

if (!installsOwnPackages) {
  // Progress goes to stderr, because callers of `npm pack` read the file's name from stdout.
  const { status } = spawnSync(process.execPath, ['scripts/bootstrap.js', 'scripts/build.ts'], {
    stdio: ['ignore', process.stderr, process.stderr],
  });
  process.exit(status ?? 1);
}

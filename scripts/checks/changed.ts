import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from '../paths';
import { Problem } from '../terminal';
import type { StepName } from './steps';

interface Change {
  /** The commit that it started from. */
  base: string;
  written: string[];
  deleted: string[];
}

/** What has changed since this work parted from `commit`, whether committed or not. */
export function findChange(commit = 'HEAD', cwd = ROOT): Change {
  function git(...args: string[]) {
    try {
      return execFileSync('git', args, { cwd, encoding: 'utf8', stdio: 'pipe' });
    } catch (error) {
      throw new Problem((error as Error).message);
    }
  }
  const base = git('merge-base', commit, 'HEAD').trim();
  const files = [
    git('diff', '-z', '--name-only', '--no-renames', base),
    git('ls-files', '-z', '--others', '--exclude-standard'),
  ].flatMap((list) => list.split('\0').filter(Boolean));
  const written = files.filter((file) => existsSync(join(cwd, file)));
  return { base, written, deleted: files.filter((file) => !written.includes(file)) };
}

const CODE = /\.(js|tsx?)$/;
const PACKAGES = /(^|\/)package(-lock)?\.json$/;
// Jest loads these itself, so no test is seen to import them.
const JEST_SETUP = /^mobile\/(\w+\.config\.js$|test\/(jest|support)\/)/;

/** The steps that a change calls for, each with the arguments that narrow its tool to it. */
export function stepsFor({ base, written, deleted }: Change): Partial<Record<StepName, string[]>> {
  const touches = (...patterns: RegExp[]) =>
    [...written, ...deleted].some((file) => patterns.some((pattern) => pattern.test(file)));
  const code = written.filter((file) => CODE.test(file));
  const vitest = [`--changed=${base}`, '--passWithNoTests'];
  const jest = touches(JEST_SETUP, PACKAGES) ? [] : [`--changedSince=${base}`];

  return {
    ...(written.length > 0 && { format: written }),
    ...(code.length > 0 && { lint: code }),
    ...(touches(CODE, /\.jsonc?$/) && { types: [], imports: [], unused: [], release: vitest }),
    ...(touches(/^domain\//, PACKAGES) && { unit: vitest }),
    ...(touches(/^(domain|server|dev|test\/support)\//, PACKAGES) && { api: vitest }),
    ...(touches(/^(domain\/src|server\/src|test\/upgrade)\//, PACKAGES) && { upgrade: [] }),
    ...(touches(/^(domain\/(?!test\/)|mobile\/)/, PACKAGES) && { components: jest }),
    // These try the whole release, which nearly any change alters. They run when their tests change.
    ...(touches(/^dev\//) && { local: [] }),
    ...(touches(/^scripts\/test\/package\//) && { package: [] }),
    ...(touches(/^test\/(faults|support)\//) && { faults: vitest }),
    ...(touches(/^test\/(journeys|screens|support)\//) && { browser: [`--only-changed=${base}`] }),
  };
}

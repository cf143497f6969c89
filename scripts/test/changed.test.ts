import { execFileSync } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { findChange, stepsFor } from '../checks/changed';

test('a change is what was committed, edited, added or deleted since a commit', async () => {
  const cwd = await mkdtemp(join(tmpdir(), 'mendlane-change-'));
  onTestFinished(() => rm(cwd, { recursive: true }));
  const git = (...args: string[]) => execFileSync('git', args, { cwd, stdio: 'pipe' });
  async function commit(...files: string[]) {
    for (const file of files) await writeFile(join(cwd, file), file);
    git('add', '.');
    git('commit', '--no-verify', '--no-gpg-sign', '--message=Add');
  }
  git('init');
  git('config', 'user.name', 'Mendlane');
  git('config', 'user.email', 'hello@mendlane.test');
  await commit('kept', 'edited', 'deleted');
  await commit('committed');
  for (const file of ['edited', 'São Paulo']) await writeFile(join(cwd, file), 'new');
  await rm(join(cwd, 'deleted'));

  expect(findChange('HEAD', cwd)).toMatchObject({
    written: ['edited', 'São Paulo'],
    deleted: ['deleted'],
  });
  expect(findChange('HEAD~', cwd).written).toEqual(['committed', 'edited', 'São Paulo']);
  expect(() => findChange('nowhere', cwd)).toThrow('nowhere');
});

const FOR_ANY_CODE = ['format', 'lint', 'types', 'imports', 'unused', 'release'];

test.each([
  ['README.md', ['format']],
  ['server/src/app.ts', [...FOR_ANY_CODE, 'api', 'upgrade']],
  ['mobile/App.tsx', [...FOR_ANY_CODE, 'components']],
  ['domain/src/limits.ts', [...FOR_ANY_CODE, 'unit', 'api', 'upgrade', 'components']],
  ['test/journeys/team.spec.ts', [...FOR_ANY_CODE, 'browser']],
])('a change to %s runs only the steps that can see it', (file, steps) => {
  expect(Object.keys(stepsFor({ base: 'HEAD', written: [file], deleted: [] }))).toEqual(steps);
});

test('a deleted file is handed to no tool, and what imported it is checked', () => {
  const steps = stepsFor({ base: 'HEAD', written: [], deleted: ['server/src/app.ts'] });
  expect(Object.values(steps).flat()).not.toContain('server/src/app.ts');
  expect(steps).toHaveProperty('types');
});

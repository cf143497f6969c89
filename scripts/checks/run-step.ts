import { existsSync } from 'node:fs';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runProgram } from '../run-program';
import { Problem, secondsSince } from '../terminal';
import { STEPS, type StepName } from './steps';
import { formatTally, tallyStep, type Tally } from './tally';

export interface StepResult extends Tally {
  name: StepName;
}

export async function runStep(
  name: StepName,
  { extra = [], live = false }: { extra?: string[]; live?: boolean } = {},
): Promise<StepResult> {
  const start = performance.now();
  const scratch = await mkdtemp(join(tmpdir(), `mendlane-${name}-`));
  const report = join(scratch, 'report.json');
  console.log(`… ${name}`);

  let succeeded = true;
  try {
    await STEPS[name]({
      run: (program, args, env) => runProgram(program, args, { env, live }),
      extra,
      scratch,
      report,
    });
  } catch (error) {
    succeeded = false;
    console.log(`\n──── ${name} ────`);
    console.log(error instanceof Problem ? `${error.message}\n` : error);
  }

  const written = existsSync(report) && (await readFile(report, 'utf8'));
  const tally = tallyStep(succeeded, written && JSON.parse(written));
  await rm(scratch, { recursive: true, force: true });
  const mark = tally.failed ? '✗' : '✓';
  console.log(`${mark} ${name.padEnd(11)}${formatTally(tally)} (${secondsSince(start)})`);
  return { name, ...tally };
}

import { availableParallelism } from 'node:os';
import { Argument, program } from 'commander';
import pLimit from 'p-limit';
import { findChange, stepsFor } from './checks/changed';
import { runStep, type StepResult } from './checks/run-step';
import { NEWEST, STEPS, type StepName } from './checks/steps';
import { addTallies, formatTally } from './checks/tally';
import { runCommand } from './terminal';

const STEP_NAMES = Object.keys(STEPS) as StepName[];
const USUAL_STEPS = STEP_NAMES.filter((name) => name !== 'newest' || NEWEST);

process.env.NODE_OPTIONS = [
  // Compilers and test runners make much garbage that does not live long.
  '--max-semi-space-size=64',
  // Node's own code runs a twentieth faster from them, where the system has any.
  '--use-largepages=silent',
  process.env.NODE_OPTIONS,
].join(' ');

const cores = availableParallelism();

// Most steps use one core for long stretches, or wait on a server.
const inTurn = pLimit(cores < 4 ? 2 : 4);

function runEveryStep() {
  // Each worker must load the server and warm up, and other steps can use the rest of the cores.
  process.env.VITEST_MAX_WORKERS ??= String(Math.ceil(cores / 2));
  return inTurn.map(USUAL_STEPS, (name) => runStep(name));
}

async function runSteps(choice: StepName | 'changed' | undefined, extra: string[]) {
  if (!choice) return runEveryStep();
  if (choice !== 'changed') return [await runStep(choice, { extra, live: true })];
  const wanted = stepsFor(findChange(extra[0]));
  return inTurn.map(
    STEP_NAMES.filter((name) => name in wanted),
    (name) => runStep(name, { extra: wanted[name] }),
  );
}

function report(results: StepResult[]) {
  console.log();
  for (const { name } of results.filter(({ failed }) => failed > 0)) {
    console.log(`Failed: npm test -- ${name}`);
    process.exitCode = 1;
  }
  console.log(formatTally(results.reduce(addTallies, { passed: 0, failed: 0, skipped: 0 })));
}

await program
  .name('npm test --')
  .description('Runs every check and test, one step of them, or those that a change touches.')
  .addArgument(new Argument('[step]', 'only this step').choices([...STEP_NAMES, 'changed']))
  .argument('[arguments...]', 'for that step’s tool; for changed, the commit to compare with')
  .passThroughOptions()
  .action((choice: StepName | 'changed' | undefined, extra: string[]) =>
    runCommand(() => runSteps(choice, extra).then(report)),
  )
  .parseAsync();

import { Argument, program } from 'commander';
import { runStep, type StepResult } from './checks/run-step';
import { STAGES, STEPS, type StepName } from './checks/steps';
import { addTallies, formatTally } from './checks/tally';

async function runEveryStep() {
  const results: StepResult[] = [];
  for (const lanes of STAGES) {
    await Promise.all(
      lanes.map(async (lane) => {
        for (const name of lane) results.push(await runStep(name));
      }),
    );
  }
  return results;
}

await program
  .name('npm test --')
  .description('Runs every check and test, or one step of them.')
  .addArgument(new Argument('[step]', 'only this step').choices(Object.keys(STEPS)))
  .argument('[arguments...]', 'for that step’s tool')
  .passThroughOptions()
  .action(async (step: StepName | undefined, extra: string[]) => {
    const results = step ? [await runStep(step, { extra, live: true })] : await runEveryStep();
    console.log();
    for (const { name } of results.filter(({ failed }) => failed > 0)) {
      console.log(`Failed: npm test -- ${name}`);
      process.exitCode = 1;
    }
    console.log(formatTally(results.reduce(addTallies, { passed: 0, failed: 0, skipped: 0 })));
  })
  .parseAsync();

import { join } from 'node:path';
import { ensureChromium } from '../chromium';
import { inRoot } from '../paths';
import { exportPhones } from '../release/expo-export';
import { refuseDevTraces } from './dev-traces';

interface StepContext {
  run: (program: string, args: string[], env?: NodeJS.ProcessEnv) => Promise<void>;
  /** What followed the step's name on the command line. */
  extra: string[];
  /** A folder that is deleted afterwards. */
  scratch: string;
  /** Where a test runner writes its JSON report. A step that writes none counts as one test. */
  report: string;
}

type Step = (context: StepContext) => Promise<void>;

// TypeScript 7, which is many times quicker. The linters need 6, whose command has the same name.
const TSC = inRoot('node_modules/@typescript/native/bin/tsc');
const TYPED_PROJECTS = ['.', 'domain', 'server', 'mobile', 'mobile/plugins'];

const vitest =
  (...projects: string[]): Step =>
  ({ run, extra, report }) =>
    run('vitest', [
      'run',
      ...projects.map((project) => `--project=${project}`),
      ...['--reporter=default', '--reporter=json', `--outputFile.json=${report}`],
      ...extra,
    ]);

/**
 * In the order that they start. The long ones come early, so that none is left running alone, and
 * the browser comes last, since it can keep every core busy to its end.
 */
export const STEPS = {
  async build({ run }) {
    await run('npm', ['run', '--silent', 'build']);
    await refuseDevTraces(inRoot('dist'));
  },
  async types({ run }) {
    for (const project of TYPED_PROJECTS) await run(TSC, ['--noEmit', '--project', project]);
  },
  api: vitest('server'),
  lint: ({ run, extra }) => run('eslint', ['--max-warnings=0', ...extra]),
  async phones({ scratch }) {
    const outDir = join(scratch, 'export');
    await exportPhones(outDir);
    await refuseDevTraces(outDir);
  },
  package: vitest('package'),
  components: ({ run, extra, report }) =>
    run('npm', ['test', '--workspace=mobile', '--', '--json', `--outputFile=${report}`, ...extra]),
  async faults(context): Promise<void> {
    await context.run('npm', ['run', '--silent', 'build', '--', 'server', 'data', 'fonts']);
    await vitest('faults')(context);
  },
  async local(context): Promise<void> {
    await STEPS.build(context);
    await vitest('dev')(context);
  },
  release: vitest('scripts'),
  upgrade: vitest('upgrade'),
  format: ({ run, extra }) =>
    run('prettier', ['--check', '--cache', ...(extra.length > 0 ? extra : ['.'])]),
  imports: ({ run, extra }) =>
    run('depcruise', ['domain', 'server', 'mobile', 'dev', 'scripts', 'test', 'bench', ...extra]),
  unused: ({ run, extra }) => run('knip', extra),
  unit: vitest('domain'),
  async browser(context): Promise<void> {
    await ensureChromium();
    await STEPS.build(context);
    await context.run('playwright', ['test', '--reporter=list,json', ...context.extra], {
      PLAYWRIGHT_JSON_OUTPUT_FILE: context.report,
    });
  },
} satisfies Record<string, Step>;

export type StepName = keyof typeof STEPS;

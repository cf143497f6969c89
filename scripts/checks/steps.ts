import { delimiter, join } from 'node:path';
import { ensureChromium } from '../chromium';
import { inRoot } from '../paths';
import { exportPhones } from '../release/expo-export';
import { Problem } from '../terminal';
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
const UNTYPED = ['**/test/**', '*.js'];
const ANY_FILES = '--no-error-on-unmatched-pattern';

/** A folder with the programs of a newer Node and PostgreSQL. */
export const NEWEST = process.env.MENDLANE_TEST_NEWEST;

const build = ({ run }: StepContext, parts: string[] = []) =>
  run('npm', ['run', '--silent', 'build', '--', ...parts]);
const buildServer = (context: StepContext) => build(context, ['server', 'data', 'fonts']);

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
 * In the order that they start. The long ones come early, so that none is left running alone. The
 * browser can keep every core busy to its end, and the short ones run while it starts its servers.
 */
export const STEPS = {
  async build(context) {
    await build(context);
    await refuseDevTraces(inRoot('dist'));
  },
  api: vitest('server'),
  components: ({ run, extra, report }) =>
    run('npm', ['test', '--workspace=mobile', '--', '--json', `--outputFile=${report}`, ...extra]),
  async lint({ run, extra }) {
    await run('oxlint', [ANY_FILES, ...extra]);
    const typed = UNTYPED.map((pattern) => `--ignore-pattern=${pattern}`);
    await run('oxlint', [
      ANY_FILES,
      '--type-aware',
      '--report-unused-disable-directives',
      ...typed,
      ...extra,
    ]);
    await run('eslint', ['--max-warnings=0', '--no-warn-ignored', ...extra]);
  },
  async types({ run }) {
    // Each of its threads would work out the same types, while other steps want the cores.
    const flags = ['--noEmit', '--singleThreaded'];
    for (const project of TYPED_PROJECTS) await run(TSC, [...flags, '--project', project]);
  },
  async phones({ scratch }) {
    const outDir = join(scratch, 'export');
    await exportPhones(outDir);
    await refuseDevTraces(outDir);
  },
  package: vitest('package'),
  async newest(context) {
    if (!NEWEST) throw new Problem('Name the folder of its programs in MENDLANE_TEST_NEWEST.');
    await buildServer(context);
    const PATH = [NEWEST, inRoot('node_modules/.bin'), process.env.PATH].join(delimiter);
    const run: StepContext['run'] = (program, args) => context.run(program, args, { PATH });
    await vitest('server', 'faults')({ ...context, run });
  },
  async faults(context) {
    await buildServer(context);
    await vitest('faults')(context);
  },
  async local(context) {
    await build(context);
    await vitest('dev')(context);
  },
  async browser(context) {
    await ensureChromium();
    await build(context);
    await context.run('playwright', ['test', '--reporter=list,json', ...context.extra], {
      PLAYWRIGHT_JSON_OUTPUT_FILE: context.report,
    });
  },
  release: vitest('scripts'),
  upgrade: vitest('upgrade'),
  imports: ({ run, extra }) =>
    run('depcruise', ['domain', 'server', 'mobile', 'dev', 'scripts', 'test', 'bench', ...extra]),
  unused: ({ run, extra }) => run('knip', extra),
  unit: vitest('domain'),
  format: ({ run, extra }) => run('oxfmt', ['--check', ANY_FILES, ...extra]),
} satisfies Record<string, Step>;

export type StepName = keyof typeof STEPS;

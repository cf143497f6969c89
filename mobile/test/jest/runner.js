const { readFileSync } = require('node:fs');
const { formatResultsErrors } = require('jest-message-util');
const { default: JestRunner } = require('jest-runner');

const CHANGES_MODULES = /@runs-alone|jest\.(mock|doMock|unmock|resetModules)\(/;

const runsAlone = ({ path }) => CHANGES_MODULES.test(readFileSync(path, 'utf8'));

/** One test file that loads those of `members`. */
function join(members) {
  if (members.length < 2) return members;
  const [{ context }] = members;
  const globals = { ...context.config.globals, TEST_FILES: members.map(({ path }) => path).sort() };
  return {
    path: require.resolve('./together'),
    context: { ...context, config: { ...context.config, globals } },
    members,
  };
}

/** The share of a joined result that belongs to one file. */
function shareOf({ path, context }, joined, globalConfig) {
  const testResults = joined.testResults
    .filter(({ ancestorTitles }) => ancestorTitles[0] === path)
    .map((result) => ({
      ...result,
      ancestorTitles: result.ancestorTitles.slice(1),
      fullName: result.fullName.slice(path.length + 1),
    }));
  const count = (wanted) => testResults.filter(({ status }) => status === wanted).length;
  const runtime = testResults.reduce((sum, { duration }) => sum + (duration ?? 0), 0);
  return {
    ...joined,
    testFilePath: path,
    testResults,
    numPassingTests: count('passed'),
    numFailingTests: count('failed'),
    numPendingTests: count('pending'),
    numTodoTests: count('todo'),
    skipped: count('pending') === testResults.length,
    failureMessage: formatResultsErrors(testResults, context.config, globalConfig, path),
    perfStats: {
      ...joined.perfStats,
      runtime,
      slow: runtime > context.config.slowTestThreshold * 1000,
    },
  };
}

/**
 * Loading React Native and the app, and warming them up, costs more than a file's tests do. So each
 * platform runs its chosen files in one environment, and reports them one by one.
 */
module.exports = class SharingRunner {
  constructor(globalConfig, context) {
    this.globalConfig = globalConfig;
    this.context = context;
  }

  runTests(tests, watcher, onStart, onResult, onFailure, options) {
    const runner = new JestRunner(this.globalConfig, this.context);
    runner.on('test-file-start', async ([test]) => {
      for (const member of test.members ?? [test]) await onStart(member);
    });
    runner.on('test-file-failure', ([test, error]) => onFailure(test, error));
    runner.on('test-file-success', async ([test, result]) => {
      // An error outside any test cannot be laid to one file.
      if (!test.members || result.testExecError) return onResult(test, result);
      for (const member of test.members) {
        const console = member === test.members.at(-1) ? result.console : undefined;
        await onResult(member, { ...shareOf(member, result, this.globalConfig), console });
      }
    });

    const alone = tests.filter(runsAlone);
    const sharing = tests.filter((test) => !alone.includes(test));
    const joined = [...new Set(sharing.map(({ context }) => context))].flatMap((platform) =>
      join(sharing.filter(({ context }) => context === platform)),
    );
    return runner.runTests([...joined, ...alone], watcher, options);
  }
};

const V8_FLAGS = [
  // Code compiled for one page serves the next, which need not parse it as it arrives.
  '--no-flush-bytecode',
  '--no-script-streaming',
  // A page lives for seconds, which is too short to repay the optimising compilers.
  '--max-opt=1',
  '--liftoff-only',
  // Fewer collections, and no helper threads while every core is busy.
  '--min-semi-space-size=64',
  '--initial-old-space-size=256',
  '--single-threaded-gc',
];

/** Chromium's arguments for running many short tests. Benchmarks go without them. */
export const CHEAPER_PAGES = [
  // A browser's new tab joins the process of its last one, and no spare process is started.
  '--renderer-process-limit=1',
  '--in-process-gpu',
  // Compiled code stays in its process, so it need not be saved as well.
  '--v8-cache-options=none',
  `--js-flags=${V8_FLAGS.join(' ')}`,
];

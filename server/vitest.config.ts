import { defineProject } from 'vitest/config';

export default defineProject({
  test: {
    name: 'server',
    include: ['**/*.test.ts'],
    globalSetup: ['test/support/global-setup.ts'],
    // Each file has its own server and database. Loading the source anew for each would cost
    // more than most files' tests do.
    isolate: false,
    restoreMocks: true,
    // Generous, because these tests start databases and a loaded machine must not fail them.
    testTimeout: 120_000,
    hookTimeout: 180_000,
    expect: { poll: { timeout: 60_000 } },
  },
});

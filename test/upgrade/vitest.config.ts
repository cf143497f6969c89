import { defineProject } from 'vitest/config';

export default defineProject({
  test: {
    name: 'upgrade',
    include: ['*.test.ts'],
    globalSetup: ['support/global-setup.ts'],
    // Generous, because these tests start databases and a loaded machine must not fail them.
    testTimeout: 120_000,
    hookTimeout: 180_000,
    expect: { poll: { timeout: 60_000 } },
  },
});

import { defineConfig } from 'vitest/config';

// Generous, because these tests start databases and a loaded machine must not fail them.
const patience = { testTimeout: 120_000, hookTimeout: 180_000 };

const atSetTime = { ...patience, setupFiles: ['test/support/set-clock.ts'] };

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'domain', include: ['domain/**/*.test.ts'], isolate: false, ...patience } },
      'server/vitest.config.ts',
      'test/upgrade/vitest.config.ts',
      { test: { name: 'scripts', include: ['scripts/test/*.test.ts'], ...patience } },
      {
        test: {
          name: 'package',
          include: ['scripts/test/package/*.test.ts'],
          ...atSetTime,
          // An install from git builds the whole release.
          hookTimeout: 1_200_000,
        },
      },
      { test: { name: 'faults', include: ['test/faults/*.test.ts'], ...atSetTime } },
      { test: { name: 'dev', include: ['dev/**/*.test.ts'], ...patience } },
    ],
  },
});

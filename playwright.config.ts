import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { PHONE_BROWSER } from './test/support/browser';

// Tests also wait for timers and mail, so one worker to a core would leave cores idle.
const workers = Math.min(Math.ceil(availableParallelism() * 1.25), 8);

export default defineConfig({
  testDir: 'test',
  testMatch: '**/*.spec.ts',
  fullyParallel: true,
  workers,
  // A worker that turns from one project to the other starts a new stack, so each keeps its own.
  // Scenes must end first, since only journeys can take over the idle workers.
  projects: [
    { name: 'scenes', testDir: 'test/screens', workers: Math.ceil(workers / 2) },
    { name: 'journeys', testIgnore: 'test/screens/**' },
  ],
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  // Generous, so that a loaded machine fails nothing.
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    ...PHONE_BROWSER,
    // With no graphics card, frames are dear. A test that is about motion asks for it.
    reducedMotion: 'reduce',
    actionTimeout: 20_000,
  },
});

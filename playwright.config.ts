import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { PHONE_BROWSER } from './test/support/browser';

export default defineConfig({
  testDir: 'test',
  testMatch: '**/*.spec.ts',
  fullyParallel: true,
  // A test spends much of its time waiting, so the usual half would leave cores idle.
  workers: Math.min(availableParallelism(), 8),
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  // Generous, so that a loaded machine fails nothing.
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { ...PHONE_BROWSER, actionTimeout: 20_000, screenshot: 'only-on-failure' },
});

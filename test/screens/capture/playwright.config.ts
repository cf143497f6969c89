import { defineConfig } from '@playwright/test';
import journeys from '../../../playwright.config';
import { PICTURES } from './folder';

export default defineConfig({
  ...journeys,
  projects: undefined,
  testDir: '.',
  testMatch: '*.capture.ts',
  outputDir: `${PICTURES}/failures`,
  timeout: 600_000,
});

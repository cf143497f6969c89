import type { Page } from '@playwright/test';
import { test as base } from '../support/fixtures';
import { startStack } from '../support/stack';
import { startSamplePostgres } from './sample-postgres';
import type { Visit } from './scene';
import { contextFor } from './visit';
import { createWorld, type World } from './world';

interface Fixtures {
  /** A blank page in that visitor's own browser. */
  pageFor: (visit: Visit) => Promise<Page>;
}

/** A worker's scenes share one copy of the sample data, so none may change what another shows. */
export const test = base.extend<Fixtures, { world: World }>({
  stack: [
    async ({}, use) => {
      const stack = await startStack({}, startSamplePostgres);
      await use(stack);
      await stack.destroy();
    },
    { scope: 'worker', timeout: 600_000 },
  ],

  world: [
    async ({ stack }, use) => use(await createWorld(stack)),
    { scope: 'worker', timeout: 600_000 },
  ],

  emptyStack: ({}, use) => use(undefined),

  pageFor: ({ newTab, world }, use) => use(async (visit) => newTab(await contextFor(world, visit))),
});

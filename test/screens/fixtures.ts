import type { BrowserContext, Page } from '@playwright/test';
import { test as base } from '../support/fixtures';
import type { Visit } from './scene';
import { contextFor } from './visit';
import { createWorld, type World } from './world';

interface Fixtures {
  /** A blank page in that visitor's own browser. */
  pageFor: (visit: Visit) => Promise<Page>;
}

/** A worker's scenes share one copy of the sample data, so none may change what another shows. */
export const test = base.extend<Fixtures, { world: World }>({
  world: [
    async ({ stack }, use) => use(await createWorld(stack)),
    { scope: 'worker', timeout: 600_000 },
  ],

  emptyStack: ({}, use) => use(undefined),

  async pageFor({ browser, world, browserErrors }, use) {
    const contexts: BrowserContext[] = [];
    await use(async (visit) => {
      const options = await contextFor(world, visit);
      const context = await browser.newContext({ ...options, reducedMotion: 'reduce' });
      contexts.push(context);
      browserErrors.watch(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import type { Page } from '@playwright/test';
import type axe from 'axe-core';
import { DRAWN } from './drawing';

declare const window: { axe?: typeof axe };

const SOURCE = readFileSync(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8');

/** The rules whose verdict a colour scheme can change. */
export const COLOUR_RULES = ['color-contrast', 'link-in-text-block'];

/** As a script, whose compiled code serves later pages too. `page.evaluate` would compile it anew. */
async function loadAxe(page: Page) {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Runtime.evaluate', { expression: SOURCE });
}

/** Gives nothing where axe has yet to be loaded. */
const runAxe = (page: Page, runOnly?: string[]) =>
  page.evaluate(
    async ({ runOnly, drawn }) => {
      if (!window.axe) return null;
      // Axe passes over what is transparent.
      document.documentElement.toggleAttribute(drawn, true);
      // A fault is named by its markup, so it needs no selector.
      const { violations } = await window.axe.run({
        runOnly,
        resultTypes: ['violations'],
        selectors: false,
      });
      document.documentElement.removeAttribute(drawn);
      return violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html, failureSummary = '' }) => `${id}: ${failureSummary} ${html}`),
      );
    },
    { runOnly, drawn: DRAWN },
  );

export async function findAccessFaults(page: Page, onlyRules?: string[]): Promise<string[]> {
  const faults =
    (await runAxe(page, onlyRules)) ?? (await loadAxe(page).then(() => runAxe(page, onlyRules)));
  if (!faults) throw new Error('The page was replaced while axe was loading.');
  return faults;
}

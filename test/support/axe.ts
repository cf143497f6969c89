import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import type { Page } from '@playwright/test';
import type axe from 'axe-core';
import { whileDrawn } from './drawing';

declare const window: { axe?: typeof axe };

const SOURCE = readFileSync(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8');

/** The rules whose verdict a colour scheme can change. */
export const COLOUR_RULES = ['color-contrast', 'link-in-text-block'];

/** As a script, whose compiled code serves later pages too. `page.evaluate` would compile it anew. */
async function loadAxe(page: Page) {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Runtime.evaluate', { expression: SOURCE });
}

const runAxe = (page: Page, onlyRules?: string[]) =>
  page.evaluate(async (runOnly) => {
    if (!window.axe) throw new Error('The page was replaced while axe was loading.');
    // A fault is named by its markup, so axe need not find a selector for each element.
    const { violations } = await window.axe.run({
      runOnly,
      resultTypes: ['violations'],
      selectors: false,
    });
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary = '' }) => `${id}: ${failureSummary} ${html}`),
    );
  }, onlyRules);

export async function findAccessFaults(page: Page, onlyRules?: string[]): Promise<string[]> {
  if (await page.evaluate(() => !window.axe)) await loadAxe(page);
  return whileDrawn(page, () => runAxe(page, onlyRules));
}

import type { Page } from '@playwright/test';
import axe from 'axe-core';

declare const window: { axe?: typeof axe };

/** The rules whose verdict a colour scheme can change. */
export const COLOUR_RULES = ['color-contrast', 'link-in-text-block'];

/** Loads axe once a page, since loading it costs more than running it. */
export async function findAccessFaults(page: Page, onlyRules?: string[]): Promise<string[]> {
  if (await page.evaluate(() => !window.axe)) await page.evaluate(axe.source);
  return page.evaluate(async (runOnly) => {
    if (!window.axe) throw new Error('The page was replaced while axe was loading.');
    const { violations } = await window.axe.run({ runOnly, resultTypes: ['violations'] });
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary = '' }) => `${id}: ${failureSummary} ${html}`),
    );
  }, onlyRules);
}

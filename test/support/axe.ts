import type { Page } from '@playwright/test';
import axe from 'axe-core';

declare const window: { axe?: typeof axe };

/** Loads axe once a page, since loading it costs more than running it. */
export async function findAccessFaults(page: Page): Promise<string[]> {
  if (await page.evaluate(() => !window.axe)) await page.evaluate(axe.source);
  return page.evaluate(async () => {
    if (!window.axe) throw new Error('The page was replaced while axe was loading.');
    const { violations } = await window.axe.run({ resultTypes: ['violations'] });
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary = '' }) => `${id}: ${failureSummary} ${html}`),
    );
  });
}

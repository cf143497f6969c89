import type { Page } from '@playwright/test';

/**
 * Makes the app transparent, so that Chromium turns none of it into pixels, which is slow with no
 * graphics card. It is laid out, animated, scrolled and hit by taps as before.
 */
export const stopDrawing = (tab: Page) =>
  tab.addInitScript(() => {
    if (!location.pathname.startsWith('/app/')) return;
    const sheet = new CSSStyleSheet();
    sheet.replaceSync('html:not([data-drawn]) { opacity: 0 }');
    document.adoptedStyleSheets.push(sheet);
  });

/** For a check that would pass over what is transparent. */
export async function whileDrawn<Result>(page: Page, look: () => Promise<Result>): Promise<Result> {
  const setDrawn = (isDrawn: boolean) =>
    page.evaluate((on) => document.documentElement.toggleAttribute('data-drawn', on), isDrawn);
  await setDrawn(true);
  const result = await look();
  await setDrawn(false);
  return result;
}

export const pictureOf = (page: Page, path?: string): Promise<Buffer> =>
  page.screenshot({ path, style: 'html { opacity: 1 !important }' });

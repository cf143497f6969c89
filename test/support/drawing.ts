import type { Page } from '@playwright/test';

/** A page is drawn while its root has this attribute. */
export const DRAWN = 'data-drawn';

/**
 * Makes the app transparent, so that Chromium turns none of it into pixels, which is slow with no
 * graphics card. It is laid out, animated, scrolled and hit by taps as before.
 */
export const stopDrawing = (tab: Page) =>
  tab.addInitScript((drawn) => {
    if (!location.pathname.startsWith('/app/')) return;
    const sheet = new CSSStyleSheet();
    sheet.replaceSync(`html:not([${drawn}]) { opacity: 0 }`);
    document.adoptedStyleSheets.push(sheet);
  }, DRAWN);

export const pictureOf = (page: Page, path?: string): Promise<Buffer> =>
  page.screenshot({ path, style: 'html { opacity: 1 !important }' });

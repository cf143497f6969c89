import { expect, type Page } from '@playwright/test';

/** Waits for what lies below the fold, for fonts, pictures and fades, and then for the layout. */
export async function settleInPage(): Promise<void> {
  while (document.querySelector('[data-testid=below-fold]'))
    await new Promise(requestAnimationFrame);
  const ending = document
    .getAnimations()
    .filter(({ effect }) => effect?.getTiming().iterations !== Infinity);
  await Promise.allSettled([
    document.fonts.ready,
    ...Array.from(document.images)
      .filter((image) => image.loading !== 'lazy')
      .map((image) => image.decode()),
    ...ending.map(({ finished }) => finished),
  ]);
  for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
}

export const settle = (page: Page) => page.evaluate(settleInPage);

export const skeletons = (page: Page) => page.locator('[role=progressbar]:visible');

export async function finishLoading(page: Page): Promise<void> {
  // The foot of a paged list keeps a skeleton, out of view, until it is scrolled to.
  await expect(skeletons(page).first()).not.toBeInViewport();
  await settle(page);
}

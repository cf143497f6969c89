import type { Page } from '@playwright/test';

const isApi = ({ pathname }: URL) => !pathname.startsWith('/app/');

/** Holds the page's API calls until `fail`, which answers them and all later ones with a 500. */
export async function stallApi(page: Page) {
  let fail!: () => void;
  const failing = new Promise<void>((resolve) => (fail = resolve));
  await page.route(isApi, async (route) => {
    await failing;
    await route.fulfill({ status: 500 });
  });
  return { fail, restore: () => page.unroute(isApi) };
}

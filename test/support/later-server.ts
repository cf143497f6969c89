import type { Page } from '@playwright/test';

const ABOUT = {
  supportEmail: 'help@mendlane.example',
  version: '99.0.0',
  oldestAppVersion: '99.0.0',
  appStoreId: null,
};

/** From now on, the server tells this page that its app is too old. */
export const outdateApp = (page: Page) =>
  page.route('**/about', (route) => route.fulfill({ json: ABOUT }));

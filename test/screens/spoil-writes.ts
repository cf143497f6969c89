import type { Page } from '@playwright/test';

/** Changes what the app posts, so that the server answers with a refusal of its own. */
export const spoilWrites = (page: Page, url: string, changes: object) =>
  page.route(url, (route, request) =>
    route.fallback(
      request.method() === 'POST'
        ? { postData: { ...(request.postDataJSON() as object), ...changes } }
        : {},
    ),
  );

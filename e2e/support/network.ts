import type { Page } from '@playwright/test';

import { API_URL } from './environment';

/** Leaves the API requests that match `pathPattern` unanswered. */
export async function stallRequests(page: Page, pathPattern: string): Promise<void> {
  await page.route(API_URL + pathPattern, () => {});
}

/** Answers the API requests that match `pathPattern` with a server error. */
export async function failRequests(page: Page, pathPattern: string): Promise<void> {
  await page.route(API_URL + pathPattern, (route) =>
    route.fulfill({ status: 500, json: { code: 'internal', message: 'injected failure' } }),
  );
}

import type { Page } from '@playwright/test';

/** Puts the browser in airplane mode. Only the app's own files still load, as they are installed on a phone. */
export async function disconnectNetwork(page: Page): Promise<void> {
  // Chromium treats a page from a route as a public site, which needs this permission to call the local API.
  await page.context().grantPermissions(['local-network-access']);
  await page.route('/**', async (route) => {
    // The request is gone when the page reloads or closes in the meantime.
    await route
      .fetch()
      .then((response) => route.fulfill({ response }))
      .catch(() => {});
  });
  await page.context().setOffline(true);
}

/** Also removes every route, such as one that stalls an upload. */
export async function reconnectNetwork(page: Page): Promise<void> {
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.context().setOffline(false);
}

/** Waits until the offline cache, which is written at most once a second, contains `text`. */
export async function waitUntilCached(page: Page, text: string): Promise<void> {
  await page.waitForFunction(
    (expectedText) => localStorage.getItem('query-cache')?.includes(expectedText),
    text,
  );
}

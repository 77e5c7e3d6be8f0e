import type { Page } from '@playwright/test';

const PHONES = [
  { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  { viewport: { width: 393, height: 852 }, insets: { top: 59, bottom: 34 } },
];
const COLOR_SCHEMES = ['dark', 'light'] as const;
const ANIMATION_DURATION_MS = 1500;
const LAYOUT_DURATION_MS = 400;
const MAX_PAGE_COUNT = 5;

/** SCREENSHOT_VARIANTS=393-light,320-dark limits the run to those directories. */
const variantFilter = process.env.SCREENSHOT_VARIANTS?.split(',');

/** Unlike requestAnimationFrame, an animation also runs while a test has paused the page's clock. */
function waitForFrame(page: Page): Promise<void> {
  return page.evaluate(async () => void (await document.body.animate([], 1).finished));
}

/** Scrolls the view under the centre of the screen to `pageIndex`. Returns whether it moved. */
function scrollToPage(page: Page, pageIndex: number): Promise<boolean> {
  return page.evaluate((index) => {
    let view = document.elementFromPoint(innerWidth / 2, innerHeight / 2);
    while (view && getComputedStyle(view).overflowY !== 'auto') view = view.parentElement;
    if (!view) return false;
    const previousOffset = view.scrollTop;
    view.scrollTop = index * view.clientHeight * 0.8;
    return view.scrollTop !== previousOffset;
  }, pageIndex);
}

/**
 * Saves the current screen as screenshots/<width>-<scheme>/<name>.png for both phones and both colour
 * schemes. With `isScrolled`, the content further down follows as <name>.2.png and so on.
 */
export async function captureScreen(page: Page, name: string, { isScrolled = false } = {}): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  await page.waitForTimeout(ANIMATION_DURATION_MS);

  for (const { viewport, insets } of PHONES) {
    for (const colorScheme of COLOR_SCHEMES) {
      const variant = `${viewport.width}-${colorScheme}`;
      if (variantFilter && !variantFilter.includes(variant)) continue;
      await page.emulateMedia({ colorScheme });
      // A render before the next frame, as a resize causes, makes the preview miss the scheme's change event.
      await waitForFrame(page);
      await page.setViewportSize(viewport);
      await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
      await page.waitForTimeout(LAYOUT_DURATION_MS);
      await page.screenshot({ path: `screenshots/${variant}/${name}.png` });
      if (isScrolled) await captureLaterPages(page, `screenshots/${variant}/${name}`);
    }
  }
}

async function captureLaterPages(page: Page, pathPrefix: string): Promise<void> {
  for (let pageIndex = 1; pageIndex < MAX_PAGE_COUNT && (await scrollToPage(page, pageIndex)); pageIndex++) {
    await page.waitForTimeout(LAYOUT_DURATION_MS);
    await page.screenshot({ path: `${pathPrefix}.${pageIndex + 1}.png` });
  }
  await scrollToPage(page, 0);
}

import { expect, type Page } from '@playwright/test';

/** The positions of the visible videos, in document order. */
export function getVideoTimesMs(page: Page): Promise<number[]> {
  return page
    .locator('video:visible')
    .evaluateAll((videos: HTMLVideoElement[]) => videos.map((video) => video.currentTime * 1000));
}

/** Waits until `videoCount` visible videos have a picture. */
export async function waitForVideos(page: Page, videoCount: number): Promise<void> {
  const countLoadedVideos = (videos: HTMLVideoElement[]) =>
    videos.filter((video) => video.readyState >= video.HAVE_CURRENT_DATA).length;
  await expect.poll(() => page.locator('video:visible').evaluateAll(countLoadedVideos)).toBe(videoCount);
}

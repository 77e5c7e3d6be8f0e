import { expect, type Page } from '@playwright/test';

import { type Account, createAccount, openSignedIn } from './accounts';

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

/** Opens the jab's Capture screen as a new user. */
export async function openCapture(page: Page): Promise<Account> {
  const account = await createAccount();
  await openSignedIn(page, account, '/lesson/jab/capture');
  await expect(getButton(page, 'Record')).toBeVisible();
  return account;
}

export async function denyPermission(page: Page, permission: 'camera' | 'gallery'): Promise<void> {
  await page.evaluate((key) => localStorage.setItem(key, 'denied'), `permission.${permission}`);
}

/** From Capture, picks a file through the gallery stand-in. */
export async function pickClip(page: Page, clipPath: string): Promise<void> {
  await getButton(page, 'Upload').click();
  await page.getByLabel('MP4 or MOV file from disk').setInputFiles(clipPath);
}

export async function uploadClip(page: Page, clipPath: string): Promise<void> {
  await pickClip(page, clipPath);
  await getButton(page, 'Submit').click();
}

/** From Capture with the default settings, records for a few seconds and waits for the preview. */
export async function recordClip(page: Page): Promise<void> {
  await getButton(page, 'Record').click();
  await getButton(page, 'Start recording').click();
  await expect(page.getByRole('timer', { name: /^Recording, [1-7] seconds/ })).toBeVisible();
  await getButton(page, 'Stop').click();
  await expect(getButton(page, 'Submit')).toBeVisible();
}

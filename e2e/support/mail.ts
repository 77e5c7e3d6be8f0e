import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { expect } from '@playwright/test';

import { DATA_DIRECTORY } from './environment';

const MAIL_DIRECTORY = path.join(DATA_DIRECTORY, 'mail');

/** Waits for the dev mailer to write a message to `email`, and returns its text. */
export async function readMail(email: string): Promise<string> {
  let text = '';
  await expect(async () => {
    const fileName = (await readdir(MAIL_DIRECTORY)).find((name) => name.includes(email));
    text = await readFile(path.join(MAIL_DIRECTORY, String(fileName)), 'utf8');
    expect(text).not.toBe('');
  }).toPass({ timeout: 30_000 });
  return text;
}

import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

import {
  API_PORT,
  API_URL,
  APP_PORT,
  APP_URL,
  DATA_DIRECTORY,
  USES_DEV_SERVERS,
} from './e2e/support/environment';

const STARTUP_TIMEOUT_MS = 600_000;

const apiServer = {
  command: 'go -C server run ./dev -reset',
  url: `${API_URL}/healthz`,
  timeout: STARTUP_TIMEOUT_MS,
  env: {
    PORT: String(API_PORT),
    DATABASE_URL: getDatabaseUrl('mongkon_e2e'),
    REDIS_NAMESPACE: 'mongkon_e2e',
    DATA_DIRECTORY,
  },
};

const appServer = {
  command: `npx expo export --platform web && npx serve --single --no-clipboard --listen ${APP_PORT} dist`,
  cwd: 'dev',
  url: APP_URL,
  timeout: STARTUP_TIMEOUT_MS,
  env: { EXPO_PUBLIC_API_URL: API_URL, NO_UPDATE_CHECK: '1' },
};

/** The URL of database `name` on the PostgreSQL server of DATABASE_URL. */
function getDatabaseUrl(name: string): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres:///');
  url.pathname = name;
  return url.href;
}

export default defineConfig({
  timeout: 180_000,
  expect: { timeout: 30_000 },
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 393, height: 852 },
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? execSync('command -v chromium').toString().trim(),
    },
  },
  webServer: USES_DEV_SERVERS ? [] : [apiServer, appServer],
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'screenshots', testDir: 'e2e/screens', timeout: 600_000, use: { deviceScaleFactor: 2 } },
  ],
});

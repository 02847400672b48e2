import { defineConfig } from '@playwright/test';
import which from 'which';

import {
  API_PORT,
  API_URL,
  PREVIEW_PORT,
  PREVIEW_URL,
} from './e2e/support/addresses';

const databaseUrl = new URL(
  process.env.DATABASE_URL ?? 'postgres://postgres@localhost:5432/padak_dev',
);
databaseUrl.pathname = `/padak_browser_test_${API_PORT}`;

export const apiServer = {
  command: 'npm run dev --prefix server -- --reset',
  url: `${API_URL}/ready`,
  env: {
    PORT: String(API_PORT),
    DATABASE_URL: databaseUrl.href,
    LLM_BASE_URL: '',
    LLM_MODEL: '',
    LLM_API_KEY: '',
  },
  timeout: 180_000,
};

export const previewServer = {
  command: `metro serve --config dev/metro.config.js --host localhost --port ${PREVIEW_PORT}`,
  url: `${PREVIEW_URL}/dev/preview/app.bundle?platform=web&dev=true&lazy=false`,
  timeout: 400_000,
};

export default defineConfig<{ hasFixedClock: boolean }>({
  timeout: 150_000,
  expect: { timeout: 20_000 },
  // The model fault switch is shared by every test.
  workers: 1,
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows', use: { hasFixedClock: true } },
    { name: 'screens', testDir: 'e2e/screens', timeout: 600_000 },
  ],
  webServer: [apiServer, previewServer],
});

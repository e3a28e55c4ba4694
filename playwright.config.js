import { defineConfig } from '@playwright/test';

import { API_PORT, API_URL, APP_PORT, APP_URL } from './e2e/support/addresses';
import { findChromium } from './e2e/support/findChromium';

const PHONES = {
  390: { viewport: { width: 390, height: 844 }, safeAreaInsets: { top: 47, bottom: 34 } },
  320: { viewport: { width: 320, height: 568 }, safeAreaInsets: { top: 20, bottom: 0 } },
};

const screenshotProjects = Object.entries(PHONES).map(([width, phone]) => ({
  name: `screenshots-${width}`,
  testDir: 'e2e/screenshots',
  use: { ...phone, deviceScaleFactor: 2 },
}));

const serverOptions = {
  reuseExistingServer: !process.env.CI,
  timeout: 300_000,
  gracefulShutdown: { signal: 'SIGINT', timeout: 10_000 },
};

export default defineConfig({
  globalSetup: './e2e/support/buildBundle.js',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    actionTimeout: 30_000,
    locale: 'en-GB',
    hasTouch: true,
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
  },
  projects: [{ name: 'flows', testDir: 'e2e/flows', use: PHONES[390] }, ...screenshotProjects],
  webServer: [
    {
      ...serverOptions,
      command: `poetry run python -m dev.e2e --port ${API_PORT}`,
      cwd: 'server',
      url: `${API_URL}/health`,
    },
    {
      ...serverOptions,
      command: `npx expo start --localhost --port ${APP_PORT} dev`,
      env: {
        EXPO_PUBLIC_API_URL: API_URL,
        EXPO_OFFLINE: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        CI: '1',
      },
      url: `${APP_URL}/status`,
    },
  ],
});

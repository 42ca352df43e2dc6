import { defineConfig } from '@playwright/test';
import { loadDevConfig } from './dev/config';
import { findChromium } from './tests/e2e/support/chromium';

const { apiUrl, previewUrl } = loadDevConfig(true);

const STARTUP_TIMEOUT_MS = 600_000;
const gracefulShutdown = { signal: 'SIGTERM', timeout: 10_000 } as const;

export default defineConfig({
  testDir: 'tests/e2e',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  workers: 1,
  reporter: 'list',
  use: {
    baseURL: previewUrl,
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Paris',
    permissions: ['clipboard-read', 'clipboard-write'],
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-gpu',
        '--disable-quic',
        '--use-fake-device-for-media-stream',
        '--allow-loopback-in-peer-connection',
      ],
    },
  },
  projects: [
    { name: 'flows', testDir: 'tests/e2e/flows' },
    { name: 'screenshots-en', testDir: 'tests/e2e/screenshots', use: { deviceScaleFactor: 2 } },
    {
      name: 'screenshots-fr',
      testDir: 'tests/e2e/screenshots',
      use: { deviceScaleFactor: 2, locale: 'fr-FR', viewport: { width: 320, height: 568 } },
    },
  ],
  webServer: [
    {
      command: 'npm run dev -- --e2e --only metro',
      url: `${previewUrl}/dev/preview/index.bundle?platform=web&dev=true&lazy=false`,
      reuseExistingServer: true,
      timeout: STARTUP_TIMEOUT_MS,
      gracefulShutdown,
    },
    {
      command: 'npm run dev -- --e2e --only server',
      url: `${apiUrl}/dev/ready`,
      reuseExistingServer: true,
      timeout: STARTUP_TIMEOUT_MS,
      gracefulShutdown,
    },
  ],
});

import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/commands/chromium';
import { APP_PORT, APP_URL, SERVER_PORT, SERVER_URL } from './e2e/support/addresses';

export default defineConfig({
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    // Emulating a GPU slows the tests, and the app needs none.
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', '--disable-software-rasterizer'],
    },
  },
  projects: [
    { name: 'flows', testDir: 'e2e', testIgnore: 'screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots', timeout: 400_000 },
  ],
  webServer: [
    {
      command: [
        'npm run -s manage -- prepare_database --reset --settings dev.e2e_settings',
        `npm run -s manage -- runserver ${SERVER_PORT} --noreload --settings dev.e2e_settings`,
      ].join(' && '),
      url: `${SERVER_URL}/health`,
      timeout: 180_000,
    },
    {
      command: [
        'npm run -s expo -- export --platform web --no-minify --output-dir dist dev',
        `npx sirv dev/dist --quiet --host 127.0.0.1 --port ${APP_PORT}`,
      ].join(' && '),
      url: APP_URL,
      timeout: 400_000,
    },
  ],
});

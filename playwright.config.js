const { defineConfig } = require('@playwright/test');
const which = require('which');

const findChromium = () =>
  process.env.CHROMIUM_PATH ??
  ['chromium', 'chromium-browser', 'google-chrome']
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);

// The seed's "tomorrow" must be the browser's, whatever the machine's time zone.
process.env.TZ = 'UTC';

const executablePath = findChromium();
if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');

module.exports = defineConfig({
  globalSetup: './e2e/support/servePreview.js',
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 30_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath, args: ['--disable-gpu', '--disable-quic'] },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.js' },
    {
      name: 'screens',
      testDir: 'e2e/screens',
      testMatch: '*.screens.js',
      use: { deviceScaleFactor: Number(process.env.SCREEN_SCALE ?? 1), hasSampleData: true },
    },
  ],
});

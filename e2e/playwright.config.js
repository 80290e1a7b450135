const { defineConfig } = require('@playwright/test');
const which = require('which');

const GALLERY_VARIANTS = {
  'phone-light-en': { viewport: { width: 390, height: 844 }, colorScheme: 'light', locale: 'en' },
  'phone-dark-en': { viewport: { width: 390, height: 844 }, colorScheme: 'dark', locale: 'en' },
  'small-dark-de': { viewport: { width: 320, height: 640 }, colorScheme: 'dark', locale: 'de' },
  'tablet-light-de': { viewport: { width: 820, height: 1180 }, colorScheme: 'light', locale: 'de' },
};

function findChromium() {
  const executablePath = [process.env.CHROMIUM_PATH, 'chromium', 'chromium-browser']
    .filter(Boolean)
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH, and CHROMIUM_PATH is not set.');
  return executablePath;
}

module.exports = defineConfig({
  globalSetup: './support/globalSetup.js',
  outputDir: 'output/results',
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    ...GALLERY_VARIANTS['phone-light-en'],
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    // The app must show Swiss time in any time zone.
    timezoneId: 'America/Los_Angeles',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
  },
  projects: [
    { name: 'journeys', testDir: 'journeys' },
    ...Object.entries(GALLERY_VARIANTS).map(([name, options]) => ({
      name: `gallery-${name}`,
      testDir: 'gallery',
      use: { ...options, deviceScaleFactor: 1.5 },
    })),
  ],
});

const path = require('node:path');

const { expect, test: baseTest } = require('@playwright/test');

const { AppPage } = require('./AppPage');
const { createTranslator } = require('./translations');

// Chromium itself logs every 4xx response and every connection that fails offline.
const NETWORK_LOG_PATTERN =
  /^(Failed to load resource: (net::|.* status of 4)|WebSocket connection)/;

const test = baseTest.extend({
  t: ({ locale }, provide) => provide(createTranslator(locale)),

  /** Creates an `AppPage` with storage of its own. The test fails on any console error. */
  createApp: async ({ browser, t }, provide, { project }) => {
    const screenshotDirectory = path.resolve(__dirname, '../output', project.name);
    const pages = [];
    const errors = [];
    await provide(async () => {
      const page = await browser.newPage({ reducedMotion: 'reduce' });
      pages.push(page);
      page.on('pageerror', (error) => errors.push(error.stack));
      page.on('console', (message) => {
        if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text()))
          errors.push(message.text());
      });
      return new AppPage(page, t, screenshotDirectory);
    });
    await Promise.all(pages.map((page) => page.context().close()));
    expect(errors).toEqual([]);
  },

  app: async ({ createApp }, provide) => provide(await createApp()),
});

module.exports = { expect, test };

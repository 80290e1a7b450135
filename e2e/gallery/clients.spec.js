const { test } = require('../support/fixtures');

test('clients and month end', async ({ app, t }) => {
  await app.openDemo('trustee');
  await app.press(t('tabs.Clients'));
  await app.capture('clients');
  await app.press(/^Restaurant Seeblick/);
  await app.capture('clients-month-end');
});

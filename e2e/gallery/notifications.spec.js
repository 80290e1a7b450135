const { createAdmin } = require('../../dev/scripts/testCompany');
const { test } = require('../support/fixtures');

for (const role of ['trustee', 'admin']) {
  test(`inbox of the ${role}`, async ({ app, t }) => {
    await app.openDemo(role);
    await app.press(new RegExp(`^${t('notifications.title')}`));
    await app.capture(`notifications-${role}`);
  });
}

test('empty inbox and the digest setting', async ({ app, t }) => {
  await app.open(await createAdmin());
  await app.openModule('Settings');
  await app.getText(t('notifications.digestDescription')).scrollIntoViewIfNeeded();
  await app.capture('notifications-digest-setting');
  await app.press(t('notifications.title'));
  await app.capture('notifications-empty');
});

const { createAdmin } = require('../../dev/scripts/testCompany');
const { test } = require('../support/fixtures');

for (const role of ['admin', 'manager', 'employee', 'trustee']) {
  test(`home and drawer as ${role}`, async ({ app, t }) => {
    await app.openDemo(role);
    await app.expectText(t('tabs.Menu'));
    await app.capture(`home-${role}`);
    await app.press(t('tabs.Menu'));
    await app.capture(`drawer-${role}`);
  });
}

test('new company', async ({ app, t }) => {
  await app.open(await createAdmin());
  await app.expectText(t('tabs.Menu'));
  await app.capture('home-new-company');
  await app.openModule('Settings');
  await app.press(t('locations.title'));
  await app.capture('settings-locations-empty');
});

test('entity switcher', async ({ app, t }) => {
  await app.openDemo('trustee');
  await app.press(new RegExp(t('entities.switch')));
  await app.capture('entities-switcher');
});

test('settings', async ({ app, t }) => {
  await app.openDemo('admin');
  await app.openModule('Settings');
  await app.capture('settings');
  await app.press(t('entities.details'));
  await app.capture('settings-entity');
  await app.press(t('common.close'));
  await app.press(t('auth.changePassword'));
  await app.capture('settings-password');
  await app.press(t('common.close'));
  await app.press(t('locations.title'));
  await app.capture('settings-locations');
  await app.press(/^Lakeside/);
  await app.capture('settings-location-form');
});

test('loading, error and offline states', async ({ app, t }) => {
  await app.openDemo('admin');
  await app.page.route('**/weeks?*', () => {});
  await app.openModule('Timesheets');
  await app.capture('state-loading', { isLoading: true });
  await app.page.route('**/weeks?*', (route) => route.abort());
  await app.press(t('timesheets.filters.open'));
  await app.expectText(t('states.errorTitle'));
  await app.capture('state-error');
  await app.setOffline(true);
  await app.press(t('timesheets.filters.team'));
  await app.capture('state-offline');
});

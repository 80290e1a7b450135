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

test('up next of an admin, offline', async ({ app, t }) => {
  await app.openDemo('admin');
  await app
    .getText(t('home.upNext.profile_changes', { count: 2 }))
    .evaluate((element) => element.scrollIntoView());
  await app.capture('home-up-next');
  await app.setOffline(true);
  await app.getText(t('clock.idle')).scrollIntoViewIfNeeded();
  await app.capture('home-offline');
});

test('new company', async ({ app, t }) => {
  await app.open(await createAdmin());
  await app.expectText(t('tabs.Menu'));
  await app.capture('home-new-company');
  await app.openModule('Settings');
  await app.press(t('locations.title'));
  await app.capture('settings-locations-empty');
  await app.press(t('locations.new'));
  await app.fill(t('locations.name'), 'Lakeside');
  await app.capture('settings-location-new');
  await app.press(t('common.save'));
  await app.press(t('common.back'));
  await app.page.getByRole('tab', { name: t('tabs.Home') }).click();
  await app.expectText(t('home.firstSteps.done'));
  await app.capture('home-first-step-done');
  await app.press(t('home.firstSteps.has_trustee'));
  await app.capture('employees-invite-trustee');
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

test('settings of an employee', async ({ app, t }) => {
  await app.openDemo('employee');
  await app.openModule('Settings');
  await app.capture('settings-employee');
  await app.press(new RegExp(`^${t('settings.language')}`));
  await app.capture('settings-language');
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

test('crash and restart', async ({ app, t }) => {
  // React logs the error that its boundary catches.
  app.page.removeAllListeners('console');
  await app.page.route('**/home', async (route) =>
    route.fulfill({ response: await route.fetch(), json: {} }),
  );
  await app.open(await createAdmin());
  await app.expectText(t('states.crashTitle'));
  await app.capture('state-crash');
  await app.page.unrouteAll();
  await app.press(t('states.restart'));
  await app.expectText(t('home.firstSteps.title'));
});

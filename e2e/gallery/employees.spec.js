const { test } = require('../support/fixtures');

test('employees and invites', async ({ app, t }) => {
  await app.openDemo('admin');
  await app.openModule('Employees');
  await app.capture('employees');
  await app.press(/^nina@/);
  await app.capture('employees-invite-sheet');
  await app.press(t('common.close'));
  await app.press(t('invites.title'));
  await app.fill(t('employees.workload'), '80');
  await app.capture('employees-invite');
  await app.press(t('locations.title'));
  await app.capture('employees-invite-locations');
});

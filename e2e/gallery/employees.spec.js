const { createAdmin } = require('../../dev/scripts/testCompany');
const { test } = require('../support/fixtures');

test('employees and invites', async ({ app, t }) => {
  await app.openDemo('admin');
  await app.openModule('Employees');
  await app.capture('employees');
  await app.press(t('leavers.remove'));
  await app.capture('employees-remove-trustee');
  await app.press(t('common.cancel'));
  await app.press(/^Nina Graf/);
  await app.capture('employees-invite-sheet');
  await app.press(t('common.close'));
  await app.fill(t('employees.search'), 'xyz');
  await app.capture('employees-no-match');
  await app.fill(t('employees.search'), '');
  await app.press(t('invites.title'));
  await app.fill(t('employees.workload'), '80');
  await app.capture('employees-invite');
  await app.press(t('employees.role'));
  await app.capture('employees-invite-roles');
  await app.press(t('roles.manager'));
  await app.press(t('locations.title'));
  await app.capture('employees-invite-locations');
  await app.press(t('locations.new'));
  await app.capture('employees-invite-new-location');
});

test('employees of a new entity', async ({ app, t }) => {
  await app.open(await createAdmin());
  await app.openModule('Employees');
  await app.capture('employees-new-entity');
  await app.press(t('employees.filters.working'));
  await app.capture('employees-empty-filter');
});

test('employee with payroll changes', async ({ app, t }) => {
  await app.openDemo('admin');
  await app.openModule('Employees');
  await app.press(/^Jonas Frei/);
  await app.capture('employee-changes');
  await app.press(t('employees.tabs.personal'));
  await app.getText(t('profile.fields.child_count')).scrollIntoViewIfNeeded();
  await app.capture('employee-personal');
});

test('contracts, role and removal', async ({ app, t }) => {
  await app.openDemo('admin');
  await app.openModule('Employees');
  await app.press(/^Arben Berisha/);
  await app.capture('employee');
  await app.press(t('employees.tabs.employment'));
  await app.capture('employee-contracts');
  await app.press(/^60%/);
  await app.capture('employee-contract-sheet');
  await app.press(t('common.close'));
  await app.press(t('leavers.removeEmployee'));
  await app.capture('employee-removal');
  await app.press(t('common.close'));
  await app.getText(t('employees.roleAndLocations')).click();
  await app.capture('employee-role');
  await app.press(t('common.close'));
  await app.getText(t('contracts.change')).click();
  await app.capture('employee-contract-form');
  await app.fill(t('employees.workload'), '101');
  await app.press(t('common.save'));
  await app.expectText(t('fieldErrors.out_of_range', { min: 1, max: 100 }));
  await app.capture('employee-contract-error');
});

test('leaver', async ({ app, t }) => {
  await app.openDemo('admin');
  await app.openModule('Employees');
  await app.press(`${t('employees.filters.removed')} 1`);
  await app.press(/^Zoë Müller/);
  await app.press(t('employees.tabs.employment'));
  await app.capture('employee-leaver');
  await app.setOffline(true);
  await app.capture('employee-offline');
});

test('employee as a manager', async ({ app, t }) => {
  await app.openDemo('manager');
  await app.openModule('Employees');
  await app.press(/^Arben Berisha/);
  await app.press(t('employees.tabs.personal'));
  await app.capture('employee-as-manager');
});

test('employee as a trustee', async ({ app, t }) => {
  await app.openDemo('trustee');
  await app.openModule('Employees');
  await app.capture('employees-as-trustee');
  await app.press(/^Jonas Frei/);
  await app.press(t('employees.tabs.employment'));
  await app.capture('employee-as-trustee');
});

test('profile', async ({ app, t }) => {
  await app.openDemo('employee');
  await app.openModule('Settings');
  await app.press(t('profile.title'));
  await app.capture('profile');
  await app.press(t('profile.balances'));
  await app.capture('profile-balances');
  await app.press(t('common.back'));
  await app.press(t('common.edit'));
  await app.capture('profile-form');
  await app.fill(t('profile.fields.ahv_number'), '756.1234.5678.90');
  await app.press(t('common.save'));
  await app.expectText(t('fieldErrors.invalid_ahv_number'));
  await app.getText(t('profile.privacyHint')).scrollIntoViewIfNeeded();
  await app.capture('profile-form-error');
});

test('profile of a trustee', async ({ app, t }) => {
  await app.openDemo('trustee');
  await app.openModule('Settings');
  await app.press(t('profile.title'));
  await app.capture('profile-trustee');
});

test('working-time models', async ({ app, t }) => {
  await app.openDemo('builder');
  await app.openModule('Settings');
  await app.press(t('settings.workingTimeModels'));
  await app.capture('working-time-models');
  await app.press(t('workingTime.newModel'));
  await app.capture('working-time-presets');
  await app.press(t('common.close'));
  await app.press(/^Standard/);
  await app.capture('working-time-model-form');
  await app.getText(t('seasons.add')).scrollIntoViewIfNeeded();
  await app.capture('working-time-seasons');
});

test('holidays', async ({ app, t }) => {
  await app.openDemo('builder');
  await app.openModule('Settings');
  await app.press(t('settings.holidays'));
  await app.capture('holidays');
  await app.press(/^Heiligabend/);
  await app.capture('holidays-strike');
  await app.press(t('common.close'));
  await app.press(t('holidays.new'));
  await app.capture('holidays-new');
});

test('an expired invite', async ({ app, t }) => {
  const admin = await createAdmin();
  const invite = await admin.api.post('/invites', { email: 'nina@example.com', role: 'employee' });
  const items = [{ ...invite, invited_at: '2026-01-05T08:00:00Z' }];
  await app.overrideResponse('/invites', { items });
  await app.open(admin);
  await app.openModule('Employees');
  await app.expectText(t('invites.expired'));
  await app.capture('employees-invite-expired');
});

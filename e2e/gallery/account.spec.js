const {
  createAdmin,
  createMember,
  PASSWORD,
  signUpUser,
} = require('../../dev/scripts/testCompany');
const { createClockedInLeaver } = require('../../dev/scripts/testLeavers');
const { test } = require('../support/fixtures');

async function requestDeletion(app) {
  await app.fill(app.t('common.password'), PASSWORD);
  await app.press(app.t('accountDeletion.submit'));
  await app.expectText(app.t('accountDeletion.confirmTitle'));
}

test('account without a company', async ({ app, t }) => {
  await app.open(await signUpUser());
  await app.getText(t('accountDeletion.title')).scrollIntoViewIfNeeded();
  await app.capture('account-welcome');
  await app.getText(t('exports.kinds.personal_data.title')).click();
  await app.expectText(t('exports.statuses.done'));
  await app.capture('account-export');
  await app.page.reload();
  await app.press(t('accountDeletion.title'));
  await app.expectText(t('accountDeletion.keptTitle'));
  await app.capture('account-deletion');
  await requestDeletion(app);
  await app.capture('account-deletion-dialog');
  await app.press(t('common.delete'));
  await app.expectText(t('accountDeletion.deleted'));
  await app.capture('account-deleted');
});

test('last admin', async ({ app, t }) => {
  const admin = await createAdmin();
  await createMember(admin);
  await app.open(admin);
  await app.openModule('Settings');
  await app.getText(t('accountDeletion.title')).scrollIntoViewIfNeeded();
  await app.capture('account-settings');
  await app.press(t('accountDeletion.title'));
  await app.expectText(t('accountDeletion.keptTitle'));
  await app.capture('account-deletion-admin');
  await requestDeletion(app);
  await app.press(t('common.delete'));
  await app.expectText(t('errors.account_is_last_admin', { entity_name: 'Muster AG' }));
  await app.capture('account-last-admin');
});

test('former members as the admin sees them', async ({ app, t }) => {
  const admin = await createAdmin();
  await createClockedInLeaver(admin);
  const member = await createMember(admin, { name: 'Jonas Frei' });
  await member.api.post('/me/deletion', { password: PASSWORD });
  await app.open(admin);
  await app.expectText(t('clock.overlong.action'));
  await app.capture('account-leaver-clock');
  await app.openModule('Employees');
  await app.press(new RegExp(`^${t('employees.filters.removed')}`));
  await app.press(/^Marta Silva/);
  await app.expectText(t('months.title'));
  await app.capture('account-leaver-record');
  await app.press(t('clock.overlong.action'));
  await app.expectText(t('entries.edit'));
  await app.capture('account-leaver-entry');
  await app.page.reload();
  await app.press(new RegExp(`^${t('notifications.title')}`));
  await app
    .getText(t('notifications.kinds.employee_account_deleted', { actor: 'Jonas Frei' }))
    .click();
  await app.expectText(t('employees.pills.accountDeleted'));
  await app.capture('account-deleted-employee');
});

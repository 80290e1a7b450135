const { createAdmin } = require('../../dev/scripts/testCompany');
const { test } = require('../support/fixtures');
const { captureQueryStates } = require('../support/queryStates');

test('clients and month end', async ({ app, t }) => {
  await app.openDemo('trustee');
  await app.press(t('tabs.Clients'));
  await app.capture('clients');
  await app.getText(t('clients.items.invoices_overdue', { count: 1 })).click();
  await app.expectText(t('creditors.openTotal'));
  await app.capture('creditors-overdue');
  await app.press(t('tabs.Clients'));
  await app.page
    .getByText(new RegExp(t('clients.items.weeks_not_approved_other', { count: '\\d+' })))
    .first()
    .click();
  await app.expectText(t('menu.Timesheets'));
  await app.capture('clients-overdue-weeks');
  await app.press(t('tabs.Clients'));
  await app.press(/^Restaurant Seeblick/);
  await app.capture('clients-month-end');
});

test('closing and reopening a month', async ({ app, t }) => {
  await app.open(await createAdmin());
  await app.openModule('MonthEnd');
  await app.press(t('cash.month.close'));
  await app.capture('clients-close-dialog');
  await app.press(t('cash.month.close'));
  await app.expectText(t('cash.month.reopen'));
  await app.capture('clients-month-closed');
  await app.press(t('cash.month.reopen'));
  await app.capture('clients-reopen-sheet');
});

test('loading, error and offline states', async ({ app }) => {
  await app.openDemo('trustee');
  await captureQueryStates(app, 'clients', '/clients', () => app.openModule('Clients'));
});

const { createAdmin } = require('../../dev/scripts/testCompany');
const { test } = require('../support/fixtures');

test('a pending request', async ({ app, t }) => {
  await app.openDemo('admin');
  await app.openModule('Approvals');
  await app.capture('approvals');
  await app.press(/Annual accounts/);
  await app.expectText(t('approvals.intact'));
  await app.capture('approvals-request');
  await app.press(t('approvals.approve'));
  await app.capture('approvals-approve-sheet');
  await app.press(t('common.close'));
  await app.capturePdf('approvals-pdf', () => app.press(t('common.exportPdf')));
  await app.getText(t('approvals.intact')).click();
  await app.capture('approvals-history');
});

test('a rejected request', async ({ app, t }) => {
  await app.openDemo('admin');
  await app.openModule('Approvals');
  await app.press(t('approvals.filters.rejected'));
  await app.press(/combi steamer/);
  await app.expectText(t('approvals.intact'));
  await app.capture('approvals-rejected');
});

test('editing a request', async ({ app, t }) => {
  await app.openDemo('admin');
  await app.openModule('Approvals');
  await app.press(/Expense rules/);
  await app.press(t('common.more'));
  await app.capture('approvals-menu');
  await app.press(t('approvals.edit'));
  await app.press(t('approvals.addApprover'));
  await app.capture('approvals-approver-sheet');
  await app.press('Luca Bernasconi');
  await app.capture('approvals-form');
});

test('the first request', async ({ app, t }) => {
  await app.open(await createAdmin());
  await app.openModule('Approvals');
  await app.capture('approvals-empty');
  await app.press(t('approvals.create'));
  await app.press(t('approvals.send'));
  await app.capture('approvals-form-errors');
});

const { createAdmin } = require('../../dev/scripts/testCompany');
const { test } = require('../support/fixtures');
const { captureQueryStates } = require('../support/queryStates');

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
  await app.press(t('approvals.reject'));
  await app.press(t('approvals.sheets.rejected.submit'));
  await app.capture('approvals-reject-sheet');
  await app.press(t('common.close'));
  await app.capturePdf('approvals-pdf', () => app.press(t('common.exportPdf')));
  await app.getText(t('approvals.intact')).click();
  await app.capture('approvals-history');
  await app.press(t('common.back'));
  await app.setOffline(true);
  await app.expectText(t('states.offlineBanner'));
  await app.capture('approvals-request-offline');
  await app.press(t('common.back'));
  await app.capture('approvals-offline');
});

test('completed requests', async ({ app, t }) => {
  await app.openDemo('admin');
  await app.openModule('Approvals');
  await app.press(t('approvals.filters.rejected'));
  await app.press(/combi steamer/);
  await app.expectText(t('approvals.intact'));
  await app.capture('approvals-rejected');
  await app.press(t('common.back'));
  await app.select(t('approvals.filters.approved'), /Tax return/);
  await app.expectText(t('approvals.intact'));
  await app.capture('approvals-approved');
});

test('a withdrawn request', async ({ app, t }) => {
  const admin = await createAdmin();
  const { id } = await admin.api.post('/approvals', {
    title: 'Tax return 2025',
    type: 'tax_return',
    document_ids: [],
    approver_ids: [admin.user.id],
  });
  await admin.api.post(`/approvals/${id}/withdraw`, { comment: 'A receipt is missing.' });
  await app.open(admin);
  await app.openModule('Approvals');
  await app.press(/Tax return 2025/);
  await app.expectText(t('approvals.intact'));
  await app.capture('approvals-withdrawn');
});

test('editing a request', async ({ app, t }) => {
  await app.openDemo('admin');
  await app.openModule('Approvals');
  await app.press(/Expense rules/);
  await app.press(t('common.more'));
  await app.capture('approvals-menu');
  await app.press(t('approvals.sheets.withdrawn.submit'));
  await app.capture('approvals-withdraw-sheet');
  await app.press(t('common.close'));
  await app.select(t('common.more'), t('approvals.edit'));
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

test('a later approver, and a changed file', async ({ app, t }) => {
  await app.page.route(/\/approvals\/.+\/history$/, async (route) => {
    const response = await route.fetch();
    const history = await response.json();
    history.documents[0].is_intact = false;
    await route.fulfill({ response, json: { ...history, is_intact: false } });
  });
  await app.openDemo('manager');
  await app.openModule('Approvals');
  await app.capture('approvals-manager');
  await app.press(/Annual accounts/);
  await app.expectText(t('approvals.notIntact'));
  await app.capture('approvals-request-manager');
  await app.getText(t('approvals.notIntact')).click();
  await app.capture('approvals-history-changed');
});

test('loading, error and offline states', async ({ app }) => {
  await app.openDemo('admin');
  await captureQueryStates(app, 'approvals', '/approvals', () => app.openModule('Approvals'));
});

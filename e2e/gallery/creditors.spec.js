const { createAdmin } = require('../../dev/scripts/testCompany');
const { buildPdf } = require('../../dev/scripts/testDocuments');
const { createPayableInvoice } = require('../../dev/scripts/testPayments');
const { test } = require('../support/fixtures');
const { captureQueryStates } = require('../support/queryStates');

async function openDemoList(app, filter, role = 'admin') {
  await app.openDemo(role);
  await app.openModule('Creditors');
  await app.page.getByRole('radio', { name: app.t(`creditors.filters.${filter}`) }).click();
}

test('invoices to check', async ({ app, t }) => {
  await openDemoList(app, 'to_check');
  await app.capture('creditors');
  await app.press(/Weinhaus Brunner/);
  await app.capture('creditors-invoice');
  await app.press(t('creditors.approve'));
  await app.capture('creditors-iban-dialog');
  await app.press(t('common.cancel'));
  await app.select(t('common.more'), t('creditors.actions.void.label'));
  await app.capture('creditors-void-sheet');
  await app.press(t('common.close'));
  await app.setOffline(true);
  await app.expectText(t('states.offlineBanner'));
  await app.capture('creditors-invoice-offline');
  await app.press(t('common.back'));
  await app.capture('creditors-offline');
});

test('an approved invoice', async ({ app, t }) => {
  await openDemoList(app, 'approved');
  await app.press(/Wäscherei Limmat/);
  await app.getText(t('comments.title')).scrollIntoViewIfNeeded();
  await app.capture('creditors-invoice-history');
  await app.select(t('common.more'), t('creditors.actions.return.label'));
  await app.capture('creditors-return-sheet');
  await app.press(t('common.close'));
  await app.press(t('creditors.markPaid'));
  await app.capture('creditors-payment');
});

test('paid invoices and search', async ({ app, t }) => {
  await openDemoList(app, 'paid');
  await app.capture('creditors-paid');
  await app.press(/Weinhaus Brunner/);
  await app.capture('creditors-invoice-paid');
  await app.press(t('common.back'));
  await app.fill(t('creditors.search'), 'alpina');
  await app.expectText(t('creditors.creditNote'));
  await app.capture('creditors-search');
});

test('an extracted duplicate', async ({ app, t }) => {
  await openDemoList(app, 'extracted');
  await app.expectText('Kältetechnik Frey');
  await app.capture('creditors-extracted');
  await app.press(/Kältetechnik Frey/);
  await app.expectText(t('errors.duplicate_invoice'));
  await app.capture('creditors-form');
  await app.getText(t('creditors.supplierAddress')).scrollIntoViewIfNeeded();
  await app.capture('creditors-form-payment');
  await app.press(t('creditors.confirm'));
  await app.expectText(t('creditors.saveDuplicateTitle'));
  await app.capture('creditors-duplicate-dialog');
  await app.press(t('common.cancel'));
  await app.press(t('creditors.discard'));
  await app.capture('creditors-discard-dialog');
});

test('the first invoice cannot be read', async ({ app, t }) => {
  await app.open(await createAdmin());
  await app.openModule('Creditors');
  await app.expectText(t('creditors.firstTitle'));
  await app.capture('creditors-empty');
  await app.pickFiles(t('documents.sources.files'), { 'stub-failure.pdf': buildPdf() });
  await app.expectText(t('extraction.failed', { reason: t('extraction.failureReasons.error') }));
  await app.capture('creditors-form-failed');
});

test('the trustee’s view', async ({ app, t }) => {
  await openDemoList(app, 'to_check', 'trustee');
  await app.press(/Kältetechnik Frey/);
  await app.capture('creditors-invoice-trustee');
  await app.press(t('common.edit'));
  await app.capture('creditors-form-edit');
});

test('a voided invoice', async ({ app, t }) => {
  const admin = await createAdmin();
  const { id } = await createPayableInvoice(admin);
  await admin.api.post(`/creditors/${id}/void`, { comment: 'Not our order' });
  await app.open(admin);
  await app.openModule('Creditors');
  await app.capture('creditors-filter-empty');
  await app.select(t('creditors.filters.voided'), /Alpina AG/);
  await app.capture('creditors-invoice-voided');
});

test('loading, error and offline states', async ({ app }) => {
  await app.openDemo('admin');
  await captureQueryStates(app, 'creditors', '/creditors', () => app.openModule('Creditors'));
});

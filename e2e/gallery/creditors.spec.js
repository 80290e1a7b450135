const { createAdmin } = require('../../dev/scripts/testCompany');
const { buildPdf } = require('../../dev/scripts/testDocuments');
const { test } = require('../support/fixtures');

async function openDemoList(app, status) {
  await app.openDemo('admin');
  await app.openModule('Creditors');
  await app.page.getByRole('radio', { name: app.t(`creditors.statuses.${status}`) }).click();
}

test('invoices to check', async ({ app, t }) => {
  await openDemoList(app, 'to_check');
  await app.capture('creditors');
  await app.press(/Weinhaus Brunner/);
  await app.capture('creditors-invoice');
  await app.press(t('creditors.approve'));
  await app.capture('creditors-iban-dialog');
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
});

test('the first invoice cannot be read', async ({ app, t }) => {
  await app.open(await createAdmin());
  await app.openModule('Creditors');
  await app.capture('creditors-empty');
  await app.press(t('creditors.upload'));
  const [chooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.press(t('documents.sources.files')),
  ]);
  await chooser.setFiles({
    name: 'stub-failure.pdf',
    mimeType: 'application/pdf',
    buffer: buildPdf(),
  });
  await app.expectText(t('extraction.failed', { reason: t('extraction.failureReasons.error') }));
  await app.capture('creditors-form-failed');
});

const { addDays } = require('date-fns/addDays');
const { format } = require('date-fns/format');
const { subMonths } = require('date-fns/subMonths');

const { createAdmin } = require('../../dev/scripts/testCompany');
const { waitForMailLink } = require('../../dev/scripts/testMail');
const {
  createPayableInvoice,
  createPaymentFile,
  DEBTOR_IBAN,
} = require('../../dev/scripts/testPayments');
const { expect, test } = require('../support/fixtures');

async function openExports(app, admin) {
  await app.open(admin);
  await app.openModule('Settings');
  await app.press(app.t('settings.exports'));
}

test('the first accounting export and its mailed link', async ({ app, t }) => {
  const admin = await createAdmin();
  await openExports(app, admin);
  await app.capture('exports');
  await app.getText(t('exports.emptyMessage')).scrollIntoViewIfNeeded();
  await app.capture('exports-empty');
  await app.press(t('exports.kinds.accounting.title'));
  await app.capture('exports-accounting');
  await app.press(t('exports.start'));
  await app.press(t('exports.mail'));
  await app.expectText(t('exports.mailed', { email: admin.user.email }));
  await app.capture('exports-mailed');

  await app.page.goto(await waitForMailLink(admin.user.email));
  await app.capture('exports-link-page');
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.page.getByRole('button').click(),
  ]);
  expect(download.suggestedFilename()).toMatch(/\.zip$/);
  await app.page.reload();
  await app.capture('exports-link-used');
});

test('an export that runs, is large or fails', async ({ app, t }) => {
  await openExports(app, await createAdmin());
  const states = {
    running: { status: 'running', progress_pct: 42 },
    large: { status: 'done', size_bytes: 640_000_000 },
    failed: { status: 'failed' },
  };
  for (const [name, values] of Object.entries(states)) {
    await app.page.route(/\/exports\/[\da-f-]{36}$/, async (route) => {
      const response = await route.fetch();
      await route.fulfill({ response, json: { ...(await response.json()), ...values } });
    });
    await app.select(t('exports.kinds.accounting.title'), t('exports.start'));
    await expect(
      app.page.getByRole('heading', { name: t(`exports.statuses.${values.status}`) }),
    ).toBeVisible();
    await app.capture(`exports-${name}`);
    await app.press(t('common.close'));
  }
  await app.page.getByRole('button').last().scrollIntoViewIfNeeded();
  await app.capture('exports-recent');
});

test('a missing account number', async ({ app, t }) => {
  const admin = await createAdmin();
  const category = await admin.api.post('/categories', { name: 'Dekoration' });
  const invoiceDate = format(subMonths(new Date(), 1), 'yyyy-MM-15');
  await createPayableInvoice(admin, { category_id: category.id, invoice_date: invoiceDate });
  await app.open(admin);
  await app.openModule('MonthEnd');
  await app.expectText(t('clients.completedItems.receipts_missing'));
  await app.getText(t('exports.kinds.payroll.description')).scrollIntoViewIfNeeded();
  await app.capture('exports-month-end');
  await app.press(t('exports.kinds.accounting.title'));
  await app.expectText(category.name);
  await app.capture('exports-missing-account');
});

test('the invoices to pay', async ({ app, t }) => {
  await app.openDemo('admin');
  await app.openModule('Creditors');
  await app.page.getByRole('radio', { name: t('creditors.filters.approved') }).click();
  await app.capture('payment-file-link');
  await app.press(t('exports.kinds.payments.title'));
  await app.expectText(t('exports.payments.invoices'));
  await app.capture('payment-file');
});

test('a first and a second payment file', async ({ app, t }) => {
  const admin = await createAdmin();
  await createPayableInvoice(admin);
  await createPayableInvoice(admin, { supplier: 'Wäscherei Limmat', supplier_address: null });
  await openExports(app, admin);
  await app.press(t('exports.kinds.payments.title'));
  await app.getText(t('exports.payments.excludedHint')).scrollIntoViewIfNeeded();
  await app.capture('payment-file-excluded');
  await app.fill(t('exports.payments.debtorIban'), DEBTOR_IBAN);
  await app.press(t('exports.payments.create'));
  await app.expectText(t('exports.statuses.done'));
  await app.capture('payment-file-ready');
  await app.press(t('common.close'));
  await app.press(t('exports.kinds.payments.title'));
  await app.press(/Alpina AG/);
  await app.capture('payment-file-exported');
  await app.press(t('exports.payments.create'));
  await app.expectText(t('exports.payments.repeatTitle'));
  await app.capture('payment-file-repeat');
});

test('the invoices of a payment file', async ({ app, t }) => {
  const admin = await createAdmin();
  const invoices = [
    await createPayableInvoice(admin),
    await createPayableInvoice(admin, { supplier: 'Wäscherei Limmat', amount: '684.30' }),
  ];
  await createPaymentFile(admin, invoices, format(addDays(new Date(), 1), 'yyyy-MM-dd'));
  await app.open(admin);
  await app.openModule('Creditors');
  await app.page.getByRole('radio', { name: t('creditors.filters.approved') }).click();
  await app.expectText(t('creditors.markExportedPaid', { count: 2 }));
  await app.capture('payment-file-unpaid');
  await app.getText('Wäscherei Limmat').click();
  await app.expectText(t('creditors.markPaid'));
  await app.capture('payment-file-invoice');
  await app.press(t('common.back'));
  await app.getText(t('creditors.markExportedPaid', { count: 2 })).click();
  await app.capture('payment-file-mark-paid');
});

test('nothing to pay', async ({ app, t }) => {
  await openExports(app, await createAdmin());
  await app.press(t('exports.kinds.payments.title'));
  await app.expectText(t('exports.payments.emptyTitle'));
  await app.capture('payment-file-empty');
});

const { createCashEntry, setOpeningBalance } = require('../../dev/scripts/testCash');
const { createAdmin, createMember } = require('../../dev/scripts/testCompany');
const { buildReceiptPhoto } = require('../../dev/scripts/testScans');
const { expect, test } = require('../support/fixtures');
const { captureQueryStates } = require('../support/queryStates');

async function openEmptyCashBook(app) {
  const admin = await createAdmin();
  await app.open(admin);
  await app.openModule('CashBook');
  return admin;
}

test('month, search and PDF', async ({ app, t }) => {
  await app.openDemo('admin');
  await app.openModule('CashBook');
  await app.expectText('Frischmarkt');
  await app.capture('cash-month');
  await app.press('Lakeside');
  await app.capture('cash-book-sheet');
  await app.press(t('common.close'));
  await app.press(t('cash.add.title'));
  await app.capture('cash-add-sheet');
  await app.press(t('common.close'));
  await app.press(t('common.more'));
  await app.capture('cash-menu');
  await app.capturePdf('cash-pdf', () => app.press(t('common.exportPdf')));
  await app.select(t('common.more'), t('cash.month.close'));
  await app.capture('cash-close-dialog');
  await app.press(t('common.cancel'));
  await app.press(t('common.search'));
  await app.fill(t('cash.search'), 'see');
  await expect(app.getText('Frischmarkt')).toBeHidden();
  await app.capture('cash-search');
  await app.press(/Blumen Seefeld/);
  await app.capture('cash-entry');
});

test('empty book', async ({ app, t }) => {
  await openEmptyCashBook(app);
  await app.expectText(t('cash.empty.book.title'));
  await app.capture('cash-empty');
  await app.select(t('cash.add.title'), t('cash.add.manual'));
  await app.fill(t('cash.amount'), '83.73');
  await app.fill(t('cash.description'), 'Frischmarkt');
  await app.capture('cash-form');
  await app.press(t('categories.field'));
  await app.capture('cash-category-sheet-empty');
  await app.press(t('categories.new'));
  await app.capture('cash-category-sheet-new');
  await app.press(t('common.close'));
  await app.press(t('accounting.vatRate'));
  await app.capture('cash-vat-rates');
  await app.press(t('common.close'));
  await app.press(t('accounting.vat.split'));
  await app.fill(t('accounting.vatAtRate', { rate: '2.6' }), '51.30');
  await app.fill(t('accounting.vatAtRate', { rate: '8.1' }), '32.43');
  await app.capture('cash-vat-split');
  await app.press(t('common.done'));
  await app.press(t('cash.form.save'));
  await app.expectText(t('cash.form.negative_balance'));
  await app.capture('cash-form-negative-balance');
  await app.press(t('cash.openingBalance.enter'));
  await app.capture('cash-opening-balance');
});

test('receipt', async ({ app, t }) => {
  const photo = buildReceiptPhoto();
  const admin = await openEmptyCashBook(app);
  await admin.api.post('/categories/suggestions');
  await app.press(t('cash.add.title'));
  await app.pickFiles(t('cash.add.camera'), { 'stub-failure.jpg': photo }, 'image/jpeg');
  await app.expectText(t('extraction.failed', { reason: t('extraction.failureReasons.error') }));
  await app.capture('cash-receipt-failed');
  await app.press(t('cash.receipt.replace'));
  await app.pickFiles(
    t('documents.sources.files'),
    { 'stub-low-confidence.jpg': photo },
    'image/jpeg',
  );
  await app.expectText(t('extraction.warnings.uncertain'));
  await app.capture('cash-receipt');
  await app.press(t('categories.field'));
  await app.capture('cash-category-sheet');
});

test('receipt that is being read', async ({ app, t }) => {
  await app.page.route(/\/extract$/, () => {});
  await openEmptyCashBook(app);
  await app.press(t('cash.add.title'));
  await app.pickFiles(t('cash.add.camera'), { 'receipt.jpg': buildReceiptPhoto() }, 'image/jpeg');
  await app.expectText(t('extraction.pending'));
  await app.capture('cash-receipt-pending', { isLoading: true });
});

test('receipt in another currency', async ({ app, t }) => {
  await app.overrideResponse('/extract', { currency: 'EUR' });
  await openEmptyCashBook(app);
  await app.press(t('cash.add.title'));
  const files = { 'stub-low-confidence.jpg': buildReceiptPhoto() };
  await app.pickFiles(t('cash.add.camera'), files, 'image/jpeg');
  await app.expectText(t('cash.form.foreignCurrency', { currency: 'EUR' }));
  await app.capture('cash-receipt-foreign');
});

test('outdated count', async ({ app, t }) => {
  const admin = await createAdmin();
  const book = await setOpeningBalance(admin, '812.40');
  await admin.api.post(`/cash/books/${book.id}/counts`, { counted_amount: '788.40' });
  await createCashEntry(admin, book.opening_date);
  await app.open(admin);
  await app.openModule('CashBook');
  await app.getText(t('cash.count.title')).click();
  await app.expectText(t('cash.count.outdated'));
  await app.capture('cash-count-outdated');
});

test('count, void and closed month', async ({ app, t }) => {
  const admin = await createAdmin();
  const book = await setOpeningBalance(admin, '812.40');
  const count = await admin.api.post(`/cash/books/${book.id}/counts`, { counted_amount: '810' });
  await createCashEntry(admin, count.date);
  await app.open(admin);
  await app.openModule('CashBook');
  await app.select(t('common.more'), t('cash.count.title'));
  await app.fill(t('cash.count.amount'), '785');
  await app.capture('cash-count');
  await app.press(t('common.close'));
  await app.press(t('common.discard'));
  await app.press(/Stamps/);
  await app.capture('cash-entry-missing-receipt');
  await app.press(t('common.more'));
  await app.capture('cash-entry-menu');
  await app.press(t('cash.void.title'));
  await app.fill(t('cash.void.reason'), 'Paid by card');
  await app.capture('cash-void');
  await app.press(t('cash.void.title'));
  await app.expectText(t('cash.void.success'));
  await admin.api.post(`/cash/months/${count.date.slice(0, 7)}/close`);
  await expect(app.getText(t('cash.void.success'))).toBeHidden();
  await app.capture('cash-entry-voided');
  await app.press(t('common.back'));
  await app.capture('cash-month-closed');
  await app.setOffline(true);
  await app.expectText(t('states.offlineBanner'));
  await app.capture('cash-offline');
  await app.setOffline(false);
  await app.select(t('cash.add.title'), t('cash.add.manual'));
  await app.fill(t('cash.amount'), '12');
  await app.fill(t('cash.description'), 'Parking');
  await app.press(t('cash.form.save'));
  await app.expectText(t('cash.form.month_closed'));
  await app.capture('cash-form-month-closed');
});

test('categories and tills', async ({ app, t }) => {
  await app.open(await createAdmin());
  await app.openModule('Settings');
  await app.press(new RegExp(t('settings.categories')));
  await app.capture('categories-empty');
  await app.press(t('accounting.useSuggestions'));
  await app.press(t('accounting.reorder'));
  await app.capture('categories-order');
  await app.press(t('common.close'));
  await app.capture('categories');
  await app.press(/4000/);
  await app.capture('categories-form');
  await app.press(t('common.close'));
  await app.press(t('common.back'));
  await app.press(new RegExp(t('settings.cashBooks')));
  await app.capture('cash-books');
  await app.press(t('cashBooks.new'));
  await app.capture('cash-book-form');
});

test('a manager’s till', async ({ app, t }) => {
  await app.openDemo('manager');
  await app.openModule('CashBook');
  await app.capture('cash-manager');
  await app.page.getByText(t('cash.sources.revenue')).first().click();
  await app.capture('cash-entry-posted');
});

test('a manager without a till', async ({ app, t }) => {
  const admin = await createAdmin();
  await admin.api.post('/locations', { name: 'Lakeside' });
  const { id } = await admin.api.post('/locations', { name: 'Old Town' });
  await app.open(await createMember(admin, { role: 'manager', location_ids: [id] }));
  await app.openModule('CashBook');
  await app.expectText(t('cashBooks.emptyTitle'));
  await app.capture('cash-no-till');
});

test('the trustee asks for a receipt', async ({ app, t }) => {
  await app.openDemo('trustee');
  await app.openModule('CashBook');
  await app.press(t('common.search'));
  await app.fill(t('cash.search'), 'Briefmarken');
  await expect(app.getText('Frischmarkt')).toBeHidden();
  await app.press(/Briefmarken/);
  await app.expectText(t('comments.title'));
  await app.select(t('common.more'), t('cash.task.create'));
  await app.capture('cash-entry-task');
});

test('loading, error and offline states', async ({ app }) => {
  await app.openDemo('admin');
  await captureQueryStates(app, 'cash', '/cash/entries', () => app.openModule('CashBook'));
});

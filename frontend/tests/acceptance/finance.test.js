import { screen } from '@testing-library/react-native';

import { createRestaurantAdmin } from '../../../dev/scripts/testRevenue';
import { buildInvoicePdf, buildReceiptPhoto } from '../../../dev/scripts/testScans';
import { getToday } from '../../src/utils/dates';
import { createAdmin, expectLabel, expectText, fill, press, renderApp, select } from '../support';
import {
  expectInputValue,
  fillEntryForm,
  listCashEntries,
  openCashBook,
  photographReceipt,
} from '../support/cash';
import { createInvoice, listInvoices, openCreditors } from '../support/creditors';
import { buildPdfFile, createFileAdapters } from '../support/files';

it('6. Receipt scan', async () => {
  const admin = await createAdmin();
  const photo = { name: 'receipt.jpg', type: 'image/jpeg', data: buildReceiptPhoto() };
  await openCashBook(admin, createFileAdapters([photo]));

  await photographReceipt();

  await expectInputValue('87.20');
  await expectInputValue('Baumarkt Keller AG');
  await expectText('Includes CHF 6.53 VAT');
  expect(await listCashEntries(admin)).toEqual([]);

  // The book is empty, so the expense first needs an opening balance.
  await press('Save entry');
  await expectText(/leave the till CHF 87.20 short/);
  await press('Enter opening balance');
  await fill('Cash in the till CHF', '500.-');
  await press('Save');
  await expectText('Opening balance saved');
  await press('Save entry');

  await expectLabel('Cash balance: CHF 412.80');
  expect(await listCashEntries(admin)).toMatchObject([
    { date: getToday(), amount: '87.20', vat_rate: '8.1', ai_status: 'done' },
  ]);
});

it('7. Failed extraction', async () => {
  const admin = await createAdmin();
  await openCreditors(admin, [buildPdfFile('stub-failure.pdf')]);

  await press('Scan the first invoice');
  await expectText(/Please enter the values by hand/);
  await fill('Supplier', 'Alpina AG');
  await fill('Amount CHF', "1'234.50");
  await press('Confirm invoice');

  await expectText('Invoice saved under “To check”');
  expect(await listInvoices(admin)).toMatchObject([{ amount: '1234.50', ai_status: 'failed' }]);
});

it('8. Revenue totals', async () => {
  await renderApp(await createRestaurantAdmin());
  await press('Revenue');
  await press('Enter revenue');

  await fill('Kitchen', '1’200.00');
  await fill('Card', '1150');

  await expectText('Payments are short by CHF 50.00');
  expect(screen.getByRole('button', { name: 'Save day' })).toBeDisabled();
});

it('11. Duplicate invoice', async () => {
  const admin = await createAdmin();
  await createInvoice(admin, { supplier: 'Supplier A', invoice_no: '1001' });
  const data = buildInvoicePdf({ supplier: 'Supplier A', number: '1001' });
  await openCreditors(admin, [{ name: 'invoice.pdf', type: 'application/pdf', data }]);

  await select('Add invoices', 'Choose a file');

  await expectText('Possible duplicate: this invoice has already been entered.');
});

it('12. Locked month', async () => {
  const admin = await createAdmin();
  await admin.api.post('/cash/months/2024-03/close');
  await openCashBook(admin);

  await fillEntryForm({ amount: '24', date: '2024-03-15' });
  await press('Save entry');

  await expectText('This month is closed. The first open day is 01.04.2024.');
  expect(await listCashEntries(admin)).toEqual([]);
});

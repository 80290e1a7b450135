import { buildReceiptPhoto } from '../../../dev/scripts/testScans';
import { getToday } from '../../src/utils/dates';
import { createAdmin, expectLabel, expectText, fill, press } from '../support';
import {
  expectInputValue,
  fillEntryForm,
  listCashEntries,
  openCashBook,
  photographReceipt,
} from '../support/cash';
import { createFileAdapters } from '../support/files';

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

it('12. Locked month', async () => {
  const admin = await createAdmin();
  await admin.api.post('/cash/months/2024-03/close');
  await openCashBook(admin);

  await fillEntryForm({ amount: '24', date: '2024-03-15' });
  await press('Save entry');

  await expectText('This month is closed. The first open day is 01.04.2024.');
  expect(await listCashEntries(admin)).toEqual([]);
});

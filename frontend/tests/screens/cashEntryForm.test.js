import { getToday, shiftDay } from '../../src/utils/dates';
import {
  createAdmin,
  expectNoText,
  expectText,
  fill,
  press,
  setRequestInterceptor,
} from '../support';
import {
  createCashEntry,
  expectInputValue,
  fillEntryForm,
  getCashBook,
  listCashEntries,
  openCashBook,
  photographReceipt,
  setOpeningBalance,
} from '../support/cash';
import { buildPdfFile, createFileAdapters } from '../support/files';

let admin;

async function scanReceipt(stubMode) {
  await openCashBook(admin, createFileAdapters([buildPdfFile(`stub-${stubMode}.pdf`)]));
  await photographReceipt();
}

async function saveEntry() {
  await press('Save entry');
  await expectText('Entry saved');
  return (await listCashEntries(admin))[0];
}

/** Delays the extraction request until the returned function is called. */
function deferExtraction() {
  let resolveDelay;
  const delay = new Promise((resolve) => (resolveDelay = resolve));
  setRequestInterceptor(async (config, sendRequest) => {
    if (config.url === '/extract') await delay;
    return sendRequest();
  });
  return resolveDelay;
}

beforeEach(async () => {
  admin = await createAdmin();
  await setOpeningBalance(admin, '812.40');
});

it('keeps a typed amount when the extraction arrives later', async () => {
  const resumeExtraction = deferExtraction();
  await scanReceipt('fixed');
  await fill('Amount CHF', '12.50');

  resumeExtraction();

  await expectInputValue('Baumarkt Keller AG');
  expect(await saveEntry()).toMatchObject({ amount: '12.50' });
});

it('highlights values with low confidence', async () => {
  await scanReceipt('low-confidence');

  await expectText('Hard to read, please check');
});

it('proposes the category that was last chosen for the supplier', async () => {
  const category = await admin.api.post('/categories', { name: 'Tools' });
  const values = { description: 'Baumarkt Keller AG', category_id: category.id };
  await createCashEntry(admin, '2024-05-02', values);

  await scanReceipt('fixed');

  await expectText('Tools');
});

it('adds the suggested categories without losing the draft', async () => {
  await openCashBook(admin);
  await fillEntryForm({ amount: 'Fr. 87,2' });

  await press('Category');
  await press('Use suggested set');
  await press('Office');

  expect(await saveEntry()).toMatchObject({ category: 'Office', vat_amount: '6.53' });
});

it('splits the VAT across two rates', async () => {
  await openCashBook(admin);
  await fillEntryForm({ amount: '83.73' });

  await press('Split across rates');
  await fill('VAT 2.6%', '51.30');
  await fill('VAT 8.1%', '32.43');
  await press('Done');

  await expectText('1.30');
  await expectText('2.43');
  expect(await saveEntry()).toMatchObject({ cash_amount: '-83.75', vat_amount: '3.73' });
});

it('offers the first open day for a date in a closed month', async () => {
  await admin.api.post('/cash/months/2024-03/close');
  await openCashBook(admin);
  await fillEntryForm({ amount: '24', date: '2024-03-15' });
  await press('Save entry');

  await press('Use 01.04.2024');

  await expectNoText(/This month is closed/);
  expect(await saveEntry()).toMatchObject({ date: '2024-04-01' });
});

it('corrects the difference of a count when the missing receipt is entered', async () => {
  const { id } = await getCashBook(admin);
  await admin.api.post(`/cash/books/${id}/counts`, { counted_amount: '810' });
  await openCashBook(admin);

  await fillEntryForm({ amount: '2.40', date: shiftDay(getToday(), -1) });
  await expectText('Correct the count’s difference');
  await saveEntry();

  expect(await getCashBook(admin)).toMatchObject({ balance: '810.00' });
});

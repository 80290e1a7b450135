import { getToday } from '../../src/utils/dates';
import {
  createAdmin,
  createMember,
  expectLabel,
  expectNoText,
  expectText,
  fill,
  press,
  pressInDialog,
  select,
  waitForScreen,
} from '../support';
import { createCashEntry, listCashEntries, openCashBook, setOpeningBalance } from '../support/cash';
import { buildPdfFile, createFileAdapters } from '../support/files';

let admin;

async function openEntry(member, adapters) {
  await openCashBook(member, adapters);
  await press('Stamps');
  await expectText('Entry no. 1');
}

beforeEach(async () => {
  admin = await createAdmin();
  await setOpeningBalance(admin, '500.00');
  await createCashEntry(admin, getToday());
});

it('edits an entry', async () => {
  await openEntry(admin);

  await select('More', 'Edit entry');
  await fill('Amount CHF', '30');
  await press('Save entry');

  await expectLabel('Balance after: 470.00');
});

it('voids an entry with a reason', async () => {
  await openEntry(admin);

  await select('More', 'Void entry');
  await fill('Reason', 'Entered twice');
  await press('Void entry');

  await expectText('Voided · Entered twice');
});

it('attaches a missing receipt later', async () => {
  await openEntry(admin, createFileAdapters([buildPdfFile('stamps.pdf')]));

  await select('Add receipt', 'Choose a file');

  await expectText('Receipt attached');
  expect(await listCashEntries(admin)).toMatchObject([{ document_id: expect.any(String) }]);
});

it('lets the trustee mark an entry as reviewed', async () => {
  await openEntry(await createMember(admin, { role: 'trustee', name: 'Reto Meier' }));

  await press('Mark as reviewed');

  await expectText('Reviewed by Reto Meier');
});

it('returns to the entries to review after a review', async () => {
  await openCashBook(admin);
  await select('To review 1', 'Stamps');

  await press('Mark as reviewed');

  await expectText('Nothing to review');
});

it('asks for a missing receipt in a task for the creator of the entry', async () => {
  await openEntry(admin);

  await select('More', 'Ask in a task');
  await press('Create task');

  await expectText('Task created');
  expect((await admin.api.get('/tasks')).items).toMatchObject([
    { title: 'Add the receipt for “Stamps”', assignee: { id: admin.user.id } },
  ]);
});

it('shows the current month after a count from an earlier one', async () => {
  await openCashBook(admin);
  await press('Previous month');

  await select('More', 'Cash count');
  await fill('Counted CHF', '470');
  await press('Save count');

  await expectLabel('Cash balance: CHF 470.00');
});

it('closes the current month after a warning, and reopens it', async () => {
  await openCashBook(admin);
  await select('More', 'Close month');
  await expectText(/This month hasn’t ended/);
  await pressInDialog('Close month');
  await expectText(/Month closed by Anna Keller/);

  await select('More', 'Reopen month');
  await fill('Comment', 'Receipt found');
  await press('Reopen month');

  await expectNoText(/Month closed by/);
});

it('finds an entry by its amount', async () => {
  await createCashEntry(admin, getToday(), { description: 'Lemons', amount: '7.50' });
  await openCashBook(admin);
  await expectText('Stamps');

  await press('Search');
  await fill('Text, amount or number', '7,50');

  await expectNoText('Stamps');
  await expectText('Lemons');
});

it('prints a description as typed in the PDF', async () => {
  await createCashEntry(admin, getToday(), { description: '<b>&"' });
  const printer = { sharePdf: jest.fn() };
  await openCashBook(admin, { printer });

  await select('More', 'Export PDF');

  await waitForScreen(() => expect(printer.sharePdf).toHaveBeenCalled());
  expect(printer.sharePdf.mock.lastCall[0]).toContain('&lt;b&gt;&amp;&quot;');
});

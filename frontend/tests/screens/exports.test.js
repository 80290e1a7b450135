import { screen } from '@testing-library/react-native';

import { waitForMailLink } from '../../../dev/scripts/testMail';
import {
  createPayableInvoice,
  createPaymentFile,
  DEBTOR_IBAN,
} from '../../../dev/scripts/testPayments';
import { getPreviousMonth, getToday } from '../../src/utils/dates';
import {
  createAdmin,
  expectText,
  fill,
  openModule,
  press,
  pressInDialog,
  renderApp,
  setRequestInterceptor,
} from '../support';
import { createFileAdapters, readLocalFile } from '../support/files';

let admin;
let adapters;

beforeEach(async () => {
  admin = await createAdmin();
  adapters = createFileAdapters();
});

async function openExport(title) {
  await renderApp(admin, { adapters });
  await openModule('Settings');
  await press('Exports');
  await press(title);
}

async function shareExport() {
  const sharedFile = new Promise((resolve) => {
    adapters.sharing.shareFile.mockImplementation(resolve);
  });
  await press('Share file');
  const { uri, name } = await sharedFile;
  return { name, content: readLocalFile(uri).toString() };
}

it('shares the accounting export of a quarter from the month end', async () => {
  await renderApp(admin, { adapters });
  await openModule('Month end');
  await press('Accounting');
  await press(/^Quarter/);
  await press('Create export');

  expect(await shareExport()).toEqual({
    name: expect.stringMatching(/^Muster AG Accounting \d{4}-Q\d\.zip$/),
    content: expect.stringContaining('Journal Banana.txt'),
  });
});

it('names a missing account number before the export runs', async () => {
  const category = await admin.api.post('/categories', { name: 'Flowers' });
  const invoiceDate = `${getPreviousMonth()}-01`;
  await createPayableInvoice(admin, { category_id: category.id, invoice_date: invoiceDate });

  await openExport('Accounting');

  await expectText('Flowers');
  expect(screen.getByRole('button', { name: 'Create export' })).toBeDisabled();
});

it('starts a failed export again', async () => {
  setRequestInterceptor(async (config, sendRequest) => {
    const response = await sendRequest();
    return { ...response, data: response.data.replace(/"status": ?"done"/, '"status":"failed"') };
  });
  await openExport('Payroll');
  await expectText(/^The file couldn’t be created/);

  await press('Retry');
  setRequestInterceptor(null);

  await expectText('Export ready');
  expect((await admin.api.get('/exports')).items).toHaveLength(2);
});

it('mails a link to a recent export', async () => {
  await admin.api.post('/exports/accounting', { month: '2025-03' });
  await openExport('Accounting · March 2025');

  await press('E-mail me a link');

  await expectText(`Link sent to ${admin.user.email}`);
  expect(await waitForMailLink(admin.user.email)).toContain('/links/export?token=');
});

it('puts only the selected invoices into the payment file', async () => {
  await createPayableInvoice(admin);
  await createPayableInvoice(admin, { supplier: 'L’Auberge – Café' });
  await openExport('Payment file');

  await fill('Pay from IBAN', DEBTOR_IBAN);
  await press('Alpina AG');
  await expectText('1 invoice');
  await press('Create payment file');

  const { content } = await shareExport();
  expect(content).toContain("<Nm>L'Auberge - Café</Nm>");
  expect(content).not.toContain('Alpina');
});

it('asks before an invoice goes into a second payment file', async () => {
  await createPaymentFile(admin, [await createPayableInvoice(admin)], getToday());
  await openExport('Payment file');

  await press('Alpina AG');
  await press('Create payment file');
  await expectText(/^Already in a payment file: Alpina AG 1001/);
  await pressInDialog('Export again');

  await expectText('Export ready');
  expect((await admin.api.get('/exports')).items).toHaveLength(2);
});

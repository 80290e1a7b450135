import { screen } from '@testing-library/react-native';

import { createPayableInvoice, createPaymentFile } from '../../../dev/scripts/testPayments';
import { buildInvoicePdf } from '../../../dev/scripts/testScans';
import { getToday } from '../../src/utils/dates';
import {
  createAdmin,
  createNetworkError,
  expectText,
  fill,
  press,
  pressInDialog,
  select,
  setRequestInterceptor,
} from '../support';
import { createInvoice, listInvoices, openCreditors } from '../support/creditors';
import { buildPdfFile } from '../support/files';

let admin;

beforeEach(async () => {
  admin = await createAdmin();
});

it('confirms the values that were read from a QR-bill', async () => {
  await openCreditors(admin, [
    { name: 'invoice.pdf', type: 'application/pdf', data: buildInvoicePdf() },
  ]);
  await press('Choose a file');
  await screen.findByDisplayValue('729.20');

  await press('Confirm invoice');

  await expectText('CHF 729.20');
  expect(await listInvoices(admin)).toMatchObject([
    {
      invoice_no: '1001',
      vat_lines: [{ rate: '8.1', amount: '729.20' }],
      iban: 'CH2231999000000012345',
      qr_reference: expect.stringMatching(/^\d{27}$/),
      supplier_address: { town: 'Luzern' },
    },
  ]);
});

it('lists several uploads as proposals that can be deleted', async () => {
  await openCreditors(admin, [buildPdfFile('stub-failure.pdf'), buildPdfFile('stub-fixed.pdf')]);
  await press('Choose a file');

  await press('To confirm');
  await fill('Supplier', 'Not an invoice');
  await press('Delete upload');
  await pressInDialog('Delete');

  await expectText('Extracted 1');
});

it('flags a duplicate that is saved anyway', async () => {
  await createInvoice(admin);
  await openCreditors(admin, [buildPdfFile('stub-failure.pdf')]);
  await select('Add invoices', 'Choose a file');
  await fill('Supplier', 'Alpina AG');
  await fill('Amount CHF', '10');

  await press('Confirm invoice');
  await pressInDialog('Save anyway');
  await press('Back');

  await expectText('Duplicate');
});

it('turns an invoice into a credit note', async () => {
  await createInvoice(admin);
  await openCreditors(admin);

  await press('Alpina AG');
  await press('Edit');
  await press('Credit note');
  await press('Save');

  await expectText('CHF −216.20');
});

it('approves an invoice and records its payment', async () => {
  await createInvoice(admin);
  await openCreditors(admin);
  await press('Alpina AG');

  await press('Approve');
  await press('Mark as paid');
  await press('Save payment');

  await expectText('Marked as paid');
});

/** Opens the payment of a file that holds two of three approved invoices. */
async function openFilePayment() {
  const invoices = await Promise.all(
    ['1', '2', '3'].map((number) => createPayableInvoice(admin, { invoice_no: number })),
  );
  await createPaymentFile(admin, invoices.slice(0, 2), getToday());
  await openCreditors(admin);
  await select('Approved 3', 'Mark 2 invoices as paid');
}

it('continues with the unpaid invoice after a lost connection', async () => {
  await openFilePayment();
  let paymentCount = 0;
  setRequestInterceptor((config, sendRequest) => {
    if (!config.url.endsWith('/pay')) return sendRequest();
    paymentCount += 1;
    return paymentCount === 2 ? Promise.reject(createNetworkError(config)) : sendRequest();
  });

  await press('Save payment');
  await press('Retry');

  await expectText('Payment saved');
});

it('marks only the invoices of a payment file as paid', async () => {
  await openFilePayment();

  await press('Save payment');

  await expectText('Payment saved');
  expect(await admin.api.get('/creditors/summary')).toMatchObject({
    paid_count: 2,
    approved_count: 1,
  });
});

it('warns that an approved invoice is in a payment file', async () => {
  await createPaymentFile(admin, [await createPayableInvoice(admin)], getToday());
  await openCreditors(admin);

  await select('Approved 1', 'Alpina AG');

  await expectText(/^In the payment file of/);
});

it('voids an invoice with a comment', async () => {
  await createInvoice(admin);
  await openCreditors(admin);
  await press('Alpina AG');

  await select('More', 'Void invoice');
  await fill('Comment', 'Not our order');
  await press('Void invoice');

  await expectText(/^Voided by Anna Keller/);
});

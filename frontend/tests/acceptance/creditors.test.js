import { buildInvoicePdf } from '../../../dev/scripts/testScans';
import { createAdmin, expectText, fill, press } from '../support';
import {
  createInvoice,
  listInvoices,
  openCreditors,
  uploadPickedInvoices,
} from '../support/creditors';
import { buildPdfFile } from '../support/files';

it('7. Failed extraction', async () => {
  const admin = await createAdmin();
  await openCreditors(admin, [buildPdfFile('stub-failure.pdf')]);

  await uploadPickedInvoices();
  await expectText(/Please enter the values by hand/);
  await fill('Supplier', 'Alpina AG');
  await fill('Amount CHF', "1'234.50");
  await press('Confirm invoice');

  await expectText('Invoice saved under “To check”');
  expect(await listInvoices(admin)).toMatchObject([{ amount: '1234.50', ai_status: 'failed' }]);
});

it('11. Duplicate invoice', async () => {
  const admin = await createAdmin();
  await createInvoice(admin, { supplier: 'Supplier A', invoice_no: '1001' });
  const data = buildInvoicePdf({ supplier: 'Supplier A', number: '1001' });
  await openCreditors(admin, [{ name: 'invoice.pdf', type: 'application/pdf', data }]);

  await uploadPickedInvoices();

  await expectText('Possible duplicate: this invoice has already been entered.');
});

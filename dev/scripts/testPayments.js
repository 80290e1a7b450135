/** Creates invoices for payment files on the test backend. */
const { randomUUID } = require('node:crypto');

const { buildPdf, createDocument } = require('./testDocuments');

const DEBTOR_IBAN = 'CH93 0076 2011 6238 5295 7';

async function createPayableInvoice(admin, overrides) {
  const invoice = await admin.api.post('/creditors', {
    document_id: (await createDocument(admin, { data: buildPdf(randomUUID()) })).id,
    supplier: 'Alpina AG',
    supplier_address: { postal_code: '6003', town: 'Luzern', country: 'CH' },
    invoice_no: '1001',
    invoice_date: '2025-03-03',
    amount: '216.20',
    iban: 'CH7709999000000012345',
    ...overrides,
  });
  return admin.api.post(`/creditors/${invoice.id}/approve`, {});
}

function createPaymentFile(admin, invoices, executionDate) {
  return admin.api.post('/exports/payments', {
    invoice_ids: invoices.map((invoice) => invoice.id),
    debtor_iban: DEBTOR_IBAN,
    execution_date: executionDate,
  });
}

module.exports = { DEBTOR_IBAN, createPayableInvoice, createPaymentFile };

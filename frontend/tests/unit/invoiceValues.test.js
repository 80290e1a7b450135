import {
  buildEmptyValues,
  buildInvoiceInput,
  buildProposedValues,
} from '../../src/pages/creditors/invoiceValues';

it('does not propose an amount in another currency', () => {
  const extraction = { amount: '120.00', currency: 'EUR', vat_lines: [] };

  expect(buildProposedValues(extraction).amount).toBeNull();
});

it('keeps the signs of an extracted credit note with split VAT', () => {
  const amounts = {
    amount: '-729.20',
    vat_lines: [
      { rate: '8.1', amount: '-216.20' },
      { rate: '2.6', amount: '-513.00' },
    ],
  };
  const proposedValues = buildProposedValues({ ...amounts, currency: 'CHF' });

  expect(buildInvoiceInput({ ...buildEmptyValues(), ...proposedValues })).toMatchObject(amounts);
});

it.each(['invoice', 'credit_note'])('keeps a typed minus for the kind %s', (kind) => {
  expect(buildInvoiceInput({ ...buildEmptyValues(), kind, amount: '-30' }).amount).toBe('-30.00');
});

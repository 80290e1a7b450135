import { calculateIncludedVat, getVatRates, resolveVatLines } from '../../src/pages/accounting/vat';
import { buildProposal } from '../../src/pages/cash/entryForm';

it.each([
  ['87.20', '8.1', '6.53'],
  ['51.30', '2.6', '1.30'],
  ['32.43', '8.1', '2.43'],
])('calculates the VAT in %s at %s percent', (amount, rate, expected) => {
  expect(calculateIncludedVat(amount, rate)).toBe(expected);
});

it.each([
  ['2024-01-01', ['8.1', '2.6', '3.8', '0']],
  ['2023-12-31', ['7.7', '2.5', '3.7', '0']],
  ['2018-01-01', ['7.7', '2.5', '3.7', '0']],
])('offers the rates of %s', (day, expected) => {
  expect(getVatRates(day)).toEqual(expected);
});

it('defaults to the category’s rate as it was on the entry’s date', () => {
  const values = { lines: [], amount: '10.00', day: '2023-06-01', category: { vat_rate: '2.6' } };

  expect(resolveVatLines(values)).toEqual([{ rate: '2.5', amount: '10.00' }]);
});

it('proposes neither the amount nor the VAT of a receipt in another currency', () => {
  const [values] = buildProposal({
    amount: '20.00',
    currency: 'EUR',
    vat_rate: '8.1',
    confidence: {},
  });

  expect(values).toMatchObject({ amount: null, vat_lines: [{ rate: '0' }] });
});

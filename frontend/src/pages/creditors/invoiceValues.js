/**
 * Conversions between the values of the invoice form, invoices and extractions. The form holds
 * amounts without their sign, and a `kind`, because the decimal keypad has no minus key.
 */
import { Decimal } from 'decimal.js';

import { formatReference } from './formatting';
import { getToday } from '../../utils/dates';
import { formatIban } from '../../utils/iban';
import { parseAmount, sumAmounts } from '../../utils/money';
import { resolveVatLines } from '../accounting/vat';

const EMPTY_ADDRESS = { street: '', building_number: '', postal_code: '', town: '', country: 'CH' };

/** Negates `lines` if the sign of their total differs from that of `amount`. */
function alignSigns(lines, amount) {
  const total = sumAmounts(lines.map((line) => line.amount));
  const factor = total.times(amount).isNegative() ? -1 : 1;
  return lines.map((line) => ({
    rate: line.rate,
    amount: Decimal.mul(line.amount, factor).toFixed(2),
  }));
}

function buildAmountValues(signedAmount) {
  const amount = new Decimal(signedAmount);
  return { kind: amount.isNegative() ? 'credit_note' : 'invoice', amount: amount.abs().toFixed(2) };
}

function buildVatLineValues(lines) {
  if (lines.length === 0) return null;
  return alignSigns(lines, 1).map((line) => ({ ...line, rate: String(Number(line.rate)) }));
}

export function buildEmptyValues() {
  return {
    kind: 'invoice',
    supplier: '',
    invoice_no: '',
    amount: '',
    invoice_date: getToday(),
    due_date: null,
    category_id: null,
    vat_lines: [],
    iban: '',
    qr_reference: '',
    supplier_address: EMPTY_ADDRESS,
  };
}

export function buildEditValues(invoice) {
  const { version, supplier, invoice_no, invoice_date, due_date, category_id } = invoice;
  return {
    version,
    supplier,
    invoice_no,
    invoice_date,
    due_date,
    category_id,
    ...buildAmountValues(invoice.amount),
    vat_lines: buildVatLineValues(invoice.vat_lines) ?? [{ rate: '0' }],
    iban: formatIban(invoice.iban ?? ''),
    qr_reference: formatReference(invoice.qr_reference ?? ''),
    supplier_address: invoice.supplier_address ?? EMPTY_ADDRESS,
  };
}

export function hasForeignAmount({ amount, currency }) {
  return Boolean(amount && currency) && currency !== 'CHF';
}

/** A null value marks its field as missing. Many invoices have no reference or address. */
export function buildProposedValues(extraction) {
  const { supplier, invoice_no, date, due_date, amount, iban, qr_reference, supplier_address } =
    extraction;
  const isForeign = hasForeignAmount(extraction);
  return {
    supplier,
    invoice_no,
    invoice_date: date,
    due_date,
    ...(amount && !isForeign ? buildAmountValues(amount) : { amount: null }),
    // Foreign VAT cannot be deducted as Swiss input tax.
    vat_lines: isForeign ? [{ rate: '0' }] : buildVatLineValues(extraction.vat_lines),
    iban: iban && formatIban(iban),
    ...(qr_reference && { qr_reference: formatReference(qr_reference) }),
    ...(supplier_address && { supplier_address }),
  };
}

export function buildInvoiceInput(values, category) {
  const { kind, supplier_address: address, ...input } = values;
  const typedAmount = new Decimal(parseAmount(values.amount));
  const amount = (kind === 'credit_note' ? typedAmount.abs().negated() : typedAmount).toFixed(2);
  return {
    ...input,
    amount,
    vat_lines: alignSigns(
      resolveVatLines({ lines: values.vat_lines, amount, day: values.invoice_date, category }),
      amount,
    ),
    supplier_address: address.street || address.postal_code || address.town ? address : null,
  };
}

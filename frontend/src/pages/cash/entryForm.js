/** Conversions between the values of the entry form, entries and extractions. */
import { getToday } from '../../utils/dates';
import { parseAmount } from '../../utils/money';
import { getProposedVatLines, resolveVatLines } from '../accounting/vat';

export function buildNewValues(bookId, date = getToday()) {
  return {
    cash_book_id: bookId,
    document_id: null,
    direction: 'out',
    amount: '',
    date,
    description: '',
    category_id: null,
    vat_lines: [],
    correct_count: true,
  };
}

export function buildEditValues(entry) {
  const names = [...Object.keys(buildNewValues()), 'version'];
  return {
    ...Object.fromEntries(names.map((name) => [name, entry[name]])),
    vat_lines: entry.vat_lines.length > 0 ? entry.vat_lines : [{ rate: '0' }],
    correct_count: true,
  };
}

export function isForeignCurrency({ currency }) {
  return Boolean(currency) && currency !== 'CHF';
}

/** Returns the arguments of `applyProposal` for the result of `readReceipt`. */
export function buildProposal(extraction) {
  const { amount, date, description, category_id, confidence } = extraction;
  const figures = isForeignCurrency(extraction)
    ? { amount: null, vat_lines: [{ rate: '0' }] }
    : { amount: amount?.replace('-', ''), vat_lines: getProposedVatLines(extraction) };
  const isRefund = amount?.startsWith('-');
  return [
    { ...figures, date, description, category_id, ...(isRefund && { direction: 'in' }) },
    { ...confidence, category_id: confidence.category, vat_lines: confidence.vat_rate },
  ];
}

/** Returns the fields that creating and editing have in common. */
export function buildEntryInput(values, category) {
  const { direction, date, description, category_id } = values;
  const amount = parseAmount(values.amount);
  const lines = resolveVatLines({ lines: values.vat_lines, amount, day: date, category });
  const vat = lines.length > 1 ? { vat_lines: lines } : { vat_rate: lines[0].rate };
  return { direction, date, description, category_id, amount, ...vat };
}

/** A new entry has no `number` yet, and follows all others of its day. */
export function isBeforeLastCount(book, { date, number = Infinity }) {
  const { last_count_date: countDate, last_count_number: countNumber } = book;
  return Boolean(countDate) && (date === countDate ? number < countNumber : date < countDate);
}

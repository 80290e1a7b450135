/** Conversions between the values of the entry form, entries and extractions. */
import { getToday } from '../../utils/dates';
import { parseAmount } from '../../utils/money';
import { getVatRates } from '../accounting/vat';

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

/** Returns the arguments of `applyProposal` for the result of `readReceipt`. */
export function buildProposal(extraction) {
  const { amount, date, description, category_id, vat_rate: rate, confidence } = extraction;
  const singleLine = rate && [{ rate }];
  const lines = extraction.vat_lines?.length > 1 ? extraction.vat_lines : singleLine;
  const vatLines = lines?.map((line) => ({ ...line, rate: String(Number(line.rate)) }));
  return [
    { amount, date, description, category_id, vat_lines: vatLines },
    { ...confidence, category_id: confidence.category, vat_lines: confidence.vat_rate },
  ];
}

/**
 * Returns the VAT lines that the form stands for. One line covers the whole amount. Without any,
 * the rate is the category's, in the version that applies on the entry's date.
 */
export function resolveVatLines(values, categories = []) {
  if (values.vat_lines.length > 1) return values.vat_lines;
  const categoryRate = categories.find(({ id }) => id === values.category_id)?.vat_rate ?? '0';
  const datedRate = getVatRates(values.date)[getVatRates(getToday()).indexOf(categoryRate)];
  const rate = values.vat_lines[0]?.rate ?? datedRate ?? categoryRate;
  return [{ rate, amount: parseAmount(values.amount) }];
}

/** Returns the fields that creating and editing have in common. */
export function buildEntryInput(values, categories) {
  const { direction, date, description, category_id } = values;
  const lines = resolveVatLines(values, categories);
  const vat = lines.length > 1 ? { vat_lines: lines } : { vat_rate: lines[0].rate };
  return { direction, date, description, category_id, amount: parseAmount(values.amount), ...vat };
}

/** A new entry has no `number` yet, and follows all others of its day. */
export function isBeforeLastCount(book, { date, number = Infinity }) {
  const { last_count_date: countDate, last_count_number: countNumber } = book;
  return Boolean(countDate) && (date === countDate ? number < countNumber : date < countDate);
}

import { parseAmount, sumAmounts } from '../../utils/money';
import { selectActiveItems } from '../accounting/hooks';

/** Returns the rows of one `kind`: the lines that `day` has, under their saved names, and the other active types. */
export function buildLineRows(kind, types = [], day) {
  const savedRows = (day?.lines ?? []).filter((line) => line.kind === kind);
  const newRows = selectActiveItems(types)
    .filter(
      ({ id, name }) => !savedRows.some((row) => row.type_id === id || row.type_name === name),
    )
    .map(({ id, name, is_sales, is_cash }) => ({
      kind,
      type_id: id,
      type_name: name,
      is_sales,
      is_cash,
    }));
  const getPosition = (row) => types.findIndex((type) => type.id === row.type_id);
  return [...savedRows, ...newRows].sort(
    (first, second) => getPosition(first) - getPosition(second),
  );
}

/** Returns the form's `amounts`: the text of each row by type id. */
export function buildAmountValues(day) {
  return Object.fromEntries((day?.lines ?? []).map((line) => [line.type_id, line.amount]));
}

export function buildLines(rows, amounts) {
  return rows
    .map(({ kind, type_id, type_name }) => ({
      kind,
      type_name,
      amount: parseAmount(amounts[type_id] ?? ''),
    }))
    .filter((line) => line.amount !== null);
}

export function sumRows(rows, amounts) {
  return sumAmounts(buildLines(rows, amounts).map((line) => line.amount));
}

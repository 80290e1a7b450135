export function MonthExports() {
  return null;
}

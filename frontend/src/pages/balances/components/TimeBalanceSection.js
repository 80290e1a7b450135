export function TimeBalanceSection() {
  return null;
}

/** Groups a compact IBAN in fours. */
export function formatIban(iban) {
  return iban.replace(/.{4}(?=.)/g, '$& ');
}

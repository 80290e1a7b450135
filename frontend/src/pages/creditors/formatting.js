import { t } from 'i18next';

import { formatDay } from '../../utils/dateFormats';
import { formatIban } from '../../utils/iban';
import { joinParts } from '../../utils/text';

/** Groups a QR reference in fives from the right, and an RF reference like an IBAN. */
export function formatReference(reference) {
  return reference.startsWith('RF')
    ? formatIban(reference)
    : reference.replace(/\B(?=(\d{5})+$)/g, ' ');
}

export function formatAddress({ street, building_number, postal_code, town, country }) {
  const lines = [
    `${street} ${building_number}`,
    `${postal_code} ${town}`,
    country === 'CH' ? '' : country,
  ];
  return lines
    .map((line) => line.trim())
    .filter(Boolean)
    .join(', ');
}

export function formatNumberAndDate(invoiceNumber, day) {
  return joinParts(
    invoiceNumber && t('creditors.number', { number: invoiceNumber }),
    day && formatDay(day),
  );
}

export function isCreditNote(invoice) {
  return invoice.amount.startsWith('-');
}

export function isOpenInvoice(invoice) {
  return invoice.status === 'to_check' || invoice.status === 'approved';
}

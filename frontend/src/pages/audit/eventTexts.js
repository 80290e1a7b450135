import { t } from 'i18next';

import { formatDay } from '../../utils/dateFormats';
import { getWeekNumber } from '../../utils/dates';
import { formatAmount } from '../../utils/money';

/** The changed fields that read as plain text. Ids and enum values stay in the payload only. */
const FIELD_FORMATTERS = {
  name: String,
  title: String,
  description: String,
  canton: String,
  uid_number: String,
  account_number: String,
  supplier: String,
  invoice_no: String,
  amount: formatAmount,
  date: formatDay,
  invoice_date: formatDay,
  due_date: formatDay,
};

export function formatEventTitle({ object_type, action, payload }) {
  const weekNumber = payload.week && getWeekNumber(payload.week);
  return t([`audit.${object_type}.${action}`, 'auditLog.unknownEvent'], {
    replace: { ...payload, weekNumber },
  });
}

function formatChange([fieldName, change]) {
  const formatValue = (value) => (value ? FIELD_FORMATTERS[fieldName](value) : '–');
  return t('auditLog.change', {
    field: t(`auditLog.fields.${fieldName}`),
    oldValue: formatValue(change.old),
    newValue: formatValue(change.new),
  });
}

/** Returns a line for each changed field, and one for the comment or reason. */
export function listEventDetails({ payload }) {
  const changes = Object.entries(payload.changes ?? {})
    .filter(([fieldName]) => fieldName in FIELD_FORMATTERS)
    .map(formatChange);
  const text = payload.comment || payload.reason;
  return text ? [...changes, t('auditLog.quote', { text })] : changes;
}

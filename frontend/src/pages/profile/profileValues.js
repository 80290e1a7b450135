import { t } from 'i18next';

import { formatDay } from '../../utils/dateFormats';
import { formatIban } from '../../utils/iban';

const FORMATTERS = {
  birth_date: (day) => formatDay(day),
  iban: formatIban,
  marital_status: (status) => t(`profile.maritalStatuses.${status}`),
};

/** Returns the text for a value of the employee's `field`, or null if the value is missing. */
export function formatProfileValue(field, value) {
  if (value === null || value === '') return null;
  return (FORMATTERS[field] ?? String)(value);
}

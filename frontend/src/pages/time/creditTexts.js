import { t } from 'i18next';

import { formatHours } from '../../utils/hours';
import { formatDayCount } from '../absences/days';
import { KIND_STYLES } from '../absences/kinds';

const CALENDAR_KIND_ICONS = {
  outside_employment: 'calendar-remove-outline',
  public_holiday: 'flag-variant-outline',
};

export function getCreditIcon(kind) {
  return CALENDAR_KIND_ICONS[kind] ?? KIND_STYLES[kind].icon;
}

export function formatCreditKind(kind) {
  return t(kind in CALENDAR_KIND_ICONS ? `credits.kinds.${kind}` : `absenceKinds.${kind}`);
}

/** An absence that credits no hours, such as any of hourly staff, is shown in days. */
export function formatCreditAmount(credit) {
  return credit.minutes > 0 ? formatHours(credit.minutes) : formatDayCount(credit.days);
}

export function formatCredit(credit) {
  return `${formatCreditKind(credit.kind)} ${formatCreditAmount(credit)}`;
}

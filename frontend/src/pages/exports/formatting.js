import { t } from 'i18next';

import { formatMonth } from '../../utils/dateFormats';
import { getMonth } from '../../utils/dates';
import { joinParts } from '../../utils/text';

/** Formats the quarter that contains `month`, which is `yyyy-MM`. */
export function formatQuarter(month) {
  const [year, monthNumber] = month.split('-');
  return t('exports.quarter', { number: Math.ceil(Number(monthNumber) / 3), year });
}

function formatPeriod(firstDay, lastDay) {
  const month = getMonth(firstDay);
  return month === getMonth(lastDay) ? formatMonth(month) : formatQuarter(month);
}

export function formatExportTitle({ kind, first_day: firstDay, last_day: lastDay }) {
  return joinParts(t(`exports.kinds.${kind}.title`), firstDay && formatPeriod(firstDay, lastDay));
}

export function isInProgress({ status }) {
  return status === 'pending' || status === 'running';
}

import { t } from 'i18next';

import { formatTimestamp } from './dateFormats';
import { getLocalDay, getLocalTime, getToday } from './dates';

/** Like `formatTimestamp`, but names the current day "Today". */
export function formatRecentTimestamp(timestamp) {
  if (getLocalDay(timestamp) !== getToday()) return formatTimestamp(timestamp);
  return `${t('common.today')}, ${getLocalTime(timestamp)}`;
}

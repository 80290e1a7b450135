import { t } from 'i18next';

import { getLocalTime } from '../../utils/dates';

export function formatTimeRange({ start, end }) {
  return `${getLocalTime(start)} – ${end ? getLocalTime(end) : t('entries.now')}`;
}

export function formatPauses(pauses) {
  if (pauses.length === 0) return t('entries.noPause');
  return t('entries.pauses', {
    count: pauses.length,
    ranges: pauses.map(formatTimeRange).join(', '),
  });
}

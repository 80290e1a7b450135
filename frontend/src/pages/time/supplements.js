import { t } from 'i18next';

import { formatHours } from '../../utils/hours';

const SUPPLEMENT_ICONS = {
  statutory_overtime: 'clock-alert-outline',
  night: 'weather-night',
  sunday: 'calendar-weekend-outline',
};

/** Lists the hours of a week or month for which payroll may owe a supplement. */
export function listSupplements(period) {
  return Object.entries(SUPPLEMENT_ICONS).map(([kind, icon]) => {
    const minutes = period[`${kind}_minutes`];
    return { icon, minutes, label: t(`supplements.${kind}`), value: formatHours(minutes) };
  });
}

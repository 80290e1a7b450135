import { useTranslation } from 'react-i18next';

import { PeriodSwitcher } from '../../../components';
import { formatWeek } from '../../../utils/dateFormats';
import { getIsoWeek, getToday, parseIsoWeek, shiftDay } from '../../../utils/dates';

export function WeekSwitcher({ isoWeek, onChange }) {
  const { t } = useTranslation();
  const weekStart = parseIsoWeek(isoWeek);
  return (
    <PeriodSwitcher
      title={formatWeek(weekStart)}
      previousLabel={t('weeks.previous')}
      nextLabel={t('weeks.next')}
      hasNext={isoWeek < getIsoWeek(getToday())}
      onStep={(step) => onChange(getIsoWeek(shiftDay(weekStart, 7 * step)))}
    />
  );
}

import { useTranslation } from 'react-i18next';

import { PeriodSwitcher } from './PeriodSwitcher';
import { formatMonth } from '../../utils/dateFormats';
import { getMonth, getToday, shiftMonth } from '../../utils/dates';

/** Steps through the months up to the current one. `month` is `yyyy-MM`. */
export function MonthSwitcher({ month, onChange, ...props }) {
  const { t } = useTranslation();
  return (
    <PeriodSwitcher
      title={formatMonth(month)}
      previousLabel={t('common.previousMonth')}
      nextLabel={t('common.nextMonth')}
      hasNext={month < getMonth(getToday())}
      onStep={(step) => onChange(shiftMonth(month, step))}
      {...props}
    />
  );
}

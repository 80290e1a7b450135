import { useTranslation } from 'react-i18next';

import { HeaderButton } from '../../../components';
import { openRoute } from '../../../navigation/navigationRef';
import { getIsoWeek, getMonth, getToday, parseIsoWeek } from '../../../utils/dates';

/** Opens the month in which `isoWeek` starts, or the current month for the current week. */
export function MonthButton({ employeeId, isoWeek }) {
  const { t } = useTranslation();

  function openMonth() {
    const day = isoWeek === getIsoWeek(getToday()) ? getToday() : parseIsoWeek(isoWeek);
    openRoute('Month', { employee_id: employeeId, month: getMonth(day) });
  }

  return (
    <HeaderButton icon="calendar-month-outline" label={t('months.title')} onPress={openMonth} />
  );
}

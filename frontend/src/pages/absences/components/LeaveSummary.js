import { useTranslation } from 'react-i18next';

import { LeaveBalanceCard } from './LeaveBalanceCard';
import { Row, RowGroup, StatStrip } from '../../../components';
import { openRoute } from '../../../navigation/navigationRef';
import { formatDayCount, formatDayFigure, getCurrentYear } from '../days';
import { useLeaveYearQuery } from '../hooks';
import { KIND_STYLES } from '../kinds';

/**
 * This year's vacation balance, which opens its details. `isCompact` draws the user's own balance
 * as one row. `fallback` is shown where no balance exists or is loaded.
 */
export function LeaveSummary({ employee, isCompact = false, fallback = null }) {
  const { t } = useTranslation();
  const { vacation, holiday_leave: holidayLeave } =
    useLeaveYearQuery(employee.id, getCurrentYear()).data ?? {};
  const openBalance = () => openRoute('LeaveBalance', { employee });
  if (!vacation) return fallback;
  if (isCompact) {
    return (
      <RowGroup>
        <Row
          {...KIND_STYLES.vacation}
          title={t('leave.ownVacation')}
          subtitle={t('leave.remaining', { days: formatDayCount(vacation.remaining_days) })}
          onPress={openBalance}
        />
      </RowGroup>
    );
  }
  const stats = ['taken', 'planned', 'requested'].map((figure) => ({
    label: t(`leave.figures.${figure}`),
    value: formatDayFigure(vacation[`${figure}_days`]),
  }));
  return (
    <LeaveBalanceCard account="vacation" balance={vacation} onPress={openBalance}>
      <StatStrip stats={stats} />
      {holidayLeave && (
        <Row
          isFlush
          {...KIND_STYLES.holiday_leave}
          title={t('absenceKinds.holiday_leave')}
          subtitle={t('leave.remaining', { days: formatDayCount(holidayLeave.remaining_days) })}
        />
      )}
    </LeaveBalanceCard>
  );
}

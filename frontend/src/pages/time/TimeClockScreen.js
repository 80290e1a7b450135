import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePendingShifts } from './clockQueue';
import { useMembership } from '../../api/memberships';
import { QueryView, Screen } from '../../components';
import { ClockCard } from './components/ClockCard';
import { DayList } from './components/DayList';
import { PendingShifts } from './components/PendingShifts';
import { RejectedShifts } from './components/RejectedShifts';
import { UnsubmittedWeekNotice } from './components/UnsubmittedWeekNotice';
import { WeekCard } from './components/WeekCard';
import { useWeekQuery } from './hooks';
import { ModuleHeader } from '../../navigation/ModuleHeader';
import { getIsoWeek, getLocalDay } from '../../utils/dates';
import { useToday } from '../../utils/useToday';
import { MonthButton } from '../balances/components/MonthButton';

export function TimeClockScreen() {
  const { t } = useTranslation();
  const membership = useMembership();
  const currentWeek = getIsoWeek(useToday());
  // Null follows the current week, also when the app stays open past Sunday.
  const [pastWeek, setPastWeek] = useState(null);
  const isoWeek = pastWeek ?? currentWeek;
  const weekQuery = useWeekQuery(membership.employee_id, isoWeek);
  const pendingShifts = usePendingShifts();
  const shiftsOutsideDayList = pendingShifts.filter(
    (shift) => getIsoWeek(getLocalDay(shift.start)) !== weekQuery.data?.week,
  );
  return (
    <Screen
      hasOverlap
      header={
        <ModuleHeader
          title={t('menu.TimeClock')}
          actions={<MonthButton employeeId={membership.employee_id} isoWeek={isoWeek} />}
        />
      }
      offlineMessage={t('clock.offlineBanner')}
      onRefresh={weekQuery.refetch}
    >
      <ClockCard />
      <RejectedShifts />
      <PendingShifts shifts={shiftsOutsideDayList} />
      <WeekCard
        isoWeek={isoWeek}
        week={weekQuery.data}
        hasPendingShifts={pendingShifts.length > 0}
        onWeekChange={(week) => setPastWeek(week === currentWeek ? null : week)}
      />
      {!pastWeek && <UnsubmittedWeekNotice onShow={setPastWeek} />}
      <QueryView query={weekQuery}>
        {(week) => <DayList week={week} pendingShifts={pendingShifts} />}
      </QueryView>
    </Screen>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionButton,
  Card,
  DetailHeader,
  EmptyState,
  hasQueryData,
  MonthSwitcher,
  Notice,
  QueryView,
  Screen,
  StatStrip,
} from '../../components';
import { DaySheet } from './components/DaySheet';
import { MonthCalendar } from './components/MonthCalendar';
import { MonthSections } from './components/MonthSections';
import { useMonthQuery, useShareStatement } from './hooks';
import { listStats } from './monthFigures';
import { getMonth, getToday } from '../../utils/dates';
import { joinParts } from '../../utils/text';
import { formatWorkload } from '../employees/formatWorkload';

function MonthOverview({ month }) {
  const { t } = useTranslation();
  const [selectedDate, setSelectedDate] = useState(null);
  const selectedDay = month.days.find((day) => day.date === selectedDate);
  const missingCount = month.days.filter((day) => day.is_missing).length;
  return (
    <>
      <MonthCalendar days={month.days} onSelect={setSelectedDate} />
      <StatStrip stats={listStats(month)} />
      {missingCount > 0 && <Notice message={t('months.missingDays', { count: missingCount })} />}
      {selectedDay && (
        <DaySheet month={month} day={selectedDay} onDismiss={() => setSelectedDate(null)} />
      )}
    </>
  );
}

export function MonthScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { employee_id: employeeId, month: isoMonth = getMonth(getToday()) } = route.params;
  const monthQuery = useMonthQuery(employeeId, isoMonth);
  const shareStatement = useShareStatement();
  const month = hasQueryData(monthQuery) ? monthQuery.data : null;
  const isEmployed = month?.weeks.length > 0;
  return (
    <Screen
      header={
        <DetailHeader
          title={t('months.title')}
          subtitle={month && joinParts(month.employee.name, formatWorkload(month))}
        />
      }
      footer={
        isEmployed && (
          <ActionButton
            icon="file-pdf-box"
            label={t('statement.title')}
            onPress={() => shareStatement(employeeId, isoMonth)}
          />
        )
      }
      onRefresh={monthQuery.refetch}
    >
      <Card>
        <MonthSwitcher
          month={isoMonth}
          onChange={(newMonth) => navigation.setParams({ month: newMonth })}
        />
        {isEmployed && <MonthOverview month={month} />}
      </Card>
      <QueryView query={monthQuery}>
        {() =>
          isEmployed ? (
            <MonthSections month={month} />
          ) : (
            <EmptyState
              icon="calendar-blank-outline"
              title={t('months.emptyTitle')}
              message={t('months.emptyMessage', { name: month.employee.name })}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

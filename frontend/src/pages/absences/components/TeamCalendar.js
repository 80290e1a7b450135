import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AbsenceTimeline } from './AbsenceTimeline';
import { Card, EmptyState, PeriodSwitcher, QueryView, Screen } from '../../../components';
import { getWeekStart, shiftDay } from '../../../utils/dates';
import { useToday } from '../../../utils/useToday';
import { formatPeriod } from '../days';
import { useTeamAbsencesQuery } from '../hooks';

const DAY_COUNT = 14;

/** The screen that shows who is away, two weeks at a time. */
export function TeamCalendar({ header, filterPills }) {
  const { t } = useTranslation();
  const today = useToday();
  const [firstDay, setFirstDay] = useState(getWeekStart(today));
  const range = { from: firstDay, to: shiftDay(firstDay, DAY_COUNT - 1) };
  const query = useTeamAbsencesQuery(range);

  function renderAbsences(items) {
    if (items.length === 0) {
      return (
        <EmptyState
          icon="account-group-outline"
          title={t('absences.nobodyAwayTitle')}
          message={t('absences.nobodyAwayMessage')}
        />
      );
    }
    return (
      <Card>
        <AbsenceTimeline
          range={range}
          highlightedRange={{ from: today, to: today }}
          items={items}
        />
      </Card>
    );
  }

  return (
    <Screen header={header} onRefresh={query.refetch}>
      {filterPills}
      <Card>
        <PeriodSwitcher
          title={formatPeriod(range)}
          previousLabel={t('absences.earlierWeeks')}
          nextLabel={t('absences.laterWeeks')}
          onStep={(step) => setFirstDay(shiftDay(firstDay, step * DAY_COUNT))}
        />
      </Card>
      <QueryView query={query}>{renderAbsences}</QueryView>
    </Screen>
  );
}

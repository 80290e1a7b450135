import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePermission } from '../../api/memberships';
import { Button, Card, EmptyState, FilterPills, ListScreen } from '../../components';
import { ApproveAllLink } from './components/ApproveAllLink';
import { WeekRow, WeekWarningCard } from './components/WeekListItems';
import { useWeeksQuery } from './hooks';
import { ModuleHeader } from '../../navigation/ModuleHeader';
import { formatWeek } from '../../utils/dateFormats';
import { getIsoWeek, getToday, parseIsoWeek } from '../../utils/dates';
import { useHomeQuery } from '../home/hooks';
import { WeekSwitcher } from '../time/components/WeekSwitcher';

/** `team` shows every employee in one week. The others are week statuses. */
const FILTERS = ['submitted', 'team', 'open', 'approved', 'returned'];

export function TimesheetsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const defaultFilter = usePermission('approve_time') ? 'submitted' : 'team';
  const filter = route.params?.filter ?? defaultFilter;
  const setFilter = (newFilter) => navigation.setParams({ filter: newFilter });
  const [teamWeek, setTeamWeek] = useState(() => getIsoWeek(getToday()));
  const weeksQuery = useWeeksQuery(filter === 'team' ? { week: teamWeek } : { status: filter });
  const submittedCount = useHomeQuery().data?.counts.weeks_to_approve;
  const filterOptions = FILTERS.map((value) => ({
    value,
    label: t(`timesheets.filters.${value}`),
    count: value === 'submitted' && submittedCount,
  }));

  function buildWeekSections(isoWeek, weeks) {
    const weekTitle = filter === 'team' ? undefined : formatWeek(parseIsoWeek(isoWeek));
    const warnedWeeks = weeks.filter((week) => week.warnings.length > 0);
    const cleanWeeks = weeks.filter((week) => week.warnings.length === 0);
    const approvableWeeks = cleanWeeks.filter((week) => week.can_approve);
    return [
      {
        key: `${isoWeek}:warned`,
        header: { title: t('timesheets.withWarnings'), caption: weekTitle },
        items: warnedWeeks,
        hasCards: true,
        renderItem: (week) => <WeekWarningCard week={week} />,
      },
      {
        key: `${isoWeek}:clean`,
        header: {
          title:
            warnedWeeks.length === 0 && weekTitle ? weekTitle : t('timesheets.withoutWarnings'),
          trailing: approvableWeeks.length > 0 && <ApproveAllLink weeks={approvableWeeks} />,
        },
        items: cleanWeeks,
        renderItem: (week) => (
          <WeekRow week={week} hasStatus={filter === 'team' && week.status !== 'open'} />
        ),
      },
    ];
  }

  function buildSections(weeks) {
    const isoWeeks = [...new Set(weeks.map((week) => week.week))];
    return isoWeeks.flatMap((isoWeek) =>
      buildWeekSections(
        isoWeek,
        weeks.filter((week) => week.week === isoWeek),
      ),
    );
  }

  return (
    <ListScreen
      header={<ModuleHeader title={t('menu.Timesheets')} />}
      query={weeksQuery}
      buildSections={buildSections}
      listHeader={
        <>
          <FilterPills options={filterOptions} value={filter} onChange={setFilter} />
          {filter === 'team' && (
            <Card>
              <WeekSwitcher isoWeek={teamWeek} onChange={setTeamWeek} />
            </Card>
          )}
        </>
      }
      emptyState={
        <EmptyState
          icon="clock-check-outline"
          title={t(`timesheets.empty.${filter}`)}
          message={t('timesheets.emptyMessage')}
        >
          {filter !== 'team' && (
            <Button
              variant="tonal"
              label={t('timesheets.showTeam')}
              onPress={() => setFilter('team')}
            />
          )}
        </EmptyState>
      }
    />
  );
}

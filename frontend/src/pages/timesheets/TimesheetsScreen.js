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

const FILTERS = ['submitted', 'overdue', 'outdated', 'team', 'open', 'approved', 'returned'];
const OPTIONAL_FILTERS = ['overdue', 'outdated'];

function buildApiFilters(filter, teamWeek) {
  if (filter === 'team') return { week: teamWeek };
  if (filter === 'overdue') return { is_overdue: true };
  return filter === 'outdated' ? { is_outdated: true } : { status: filter };
}

function hasWarnings(week) {
  return week.warnings.length > 0 || Boolean(week.figures_if_reopened);
}

export function TimesheetsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const defaultFilter = usePermission('approve_time') ? 'submitted' : 'team';
  const filter = route.params?.filter ?? defaultFilter;
  const setFilter = (newFilter) => navigation.setParams({ filter: newFilter });
  const [teamWeek, setTeamWeek] = useState(() => getIsoWeek(getToday()));
  const weeksQuery = useWeeksQuery(buildApiFilters(filter, teamWeek));
  const isAdmin = usePermission('manage_entity');
  const counts = {
    submitted: useHomeQuery().data?.counts.weeks_to_approve,
    outdated: useWeeksQuery(buildApiFilters('outdated'), { enabled: isAdmin }).data?.length,
  };
  const isOffered = (value) =>
    !OPTIONAL_FILTERS.includes(value) || value === filter || counts[value] > 0;
  const filterOptions = FILTERS.filter(isOffered).map((value) => ({
    value,
    label: t(`timesheets.filters.${value}`),
    count: counts[value],
  }));

  function buildWeekSections(isoWeek, weeks) {
    const weekTitle = filter === 'team' ? undefined : formatWeek(parseIsoWeek(isoWeek));
    const warnedWeeks = weeks.filter(hasWarnings);
    const cleanWeeks = weeks.filter((week) => !hasWarnings(week));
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
          <WeekRow
            week={week}
            hasStatus={filter === 'overdue' || (filter === 'team' && week.status !== 'open')}
          />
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

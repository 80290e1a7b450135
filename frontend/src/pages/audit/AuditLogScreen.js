import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AREA_ICONS } from './areas';
import { FilterPills, HeaderButton, ListScreen, NoMatchState, Notice } from '../../components';
import { AuditEventRow } from './components/AuditEventRow';
import { AuditFilterSheet, EMPTY_FILTERS } from './components/AuditFilterSheet';
import { VerifyChainButton } from './components/VerifyChainButton';
import { useAuditEventsQuery } from './hooks';
import { ModuleHeader } from '../../navigation/ModuleHeader';
import { formatDay, formatDayTitle } from '../../utils/dateFormats';
import { getLocalDay, getToday } from '../../utils/dates';
import { joinParts } from '../../utils/text';
import { useMembersQuery } from '../entities/hooks';

const AREA_FILTERS = ['all', ...Object.keys(AREA_ICONS)];

function useFilterLabels({ actor_id, from, to }) {
  const { t } = useTranslation();
  const actor = useMembersQuery().data?.find((member) => member.user_id === actor_id);
  return [
    actor?.name,
    from && `${t('auditLog.from')} ${formatDay(from)}`,
    to && `${t('auditLog.to')} ${formatDay(to)}`,
  ].filter(Boolean);
}

export function AuditLogScreen({ navigation, route }) {
  const { t } = useTranslation();
  const area = route.params?.filter ?? 'all';
  const [filters, setFilters] = useState(EMPTY_FILTERS);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const filterLabels = useFilterLabels(filters);
  // A module stays mounted, and every change in the entity makes this query stale.
  const eventsQuery = useAuditEventsQuery(area === 'all' ? filters : { ...filters, area }, {
    enabled: useIsFocused(),
  });

  function buildSections(events) {
    const days = events.map((event) => getLocalDay(event.at));
    return [...new Set(days)].map((day) => ({
      key: day,
      header: {
        title: day === getToday() ? t('common.today') : formatDayTitle(day, 'weekday'),
        caption: formatDay(day),
      },
      items: events.filter((_event, index) => days[index] === day),
      renderItem: (event) => <AuditEventRow event={event} />,
    }));
  }

  const headerActions = (
    <>
      <VerifyChainButton />
      <HeaderButton
        icon="filter-variant"
        label={t('auditLog.filter')}
        badgeCount={filterLabels.length}
        onPress={() => setIsSheetOpen(true)}
      />
    </>
  );

  return (
    <>
      <ListScreen
        header={<ModuleHeader title={t('menu.AuditLog')} actions={headerActions} />}
        query={eventsQuery}
        buildSections={buildSections}
        listHeader={
          <>
            <FilterPills
              options={AREA_FILTERS.map((value) => ({
                value,
                label: t(`auditLog.areas.${value}`),
              }))}
              value={area}
              onChange={(filter) => navigation.setParams({ filter })}
            />
            {filterLabels.length > 0 && (
              <Notice
                tone="primary"
                icon="filter-variant"
                message={joinParts(...filterLabels)}
                action={{
                  label: t('auditLog.resetFilter'),
                  onPress: () => setFilters(EMPTY_FILTERS),
                }}
              />
            )}
          </>
        }
        emptyState={<NoMatchState />}
      />
      {isSheetOpen && (
        <AuditFilterSheet
          filters={filters}
          onChange={setFilters}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

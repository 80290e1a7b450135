import { subHours } from 'date-fns/subHours';
import { useTranslation } from 'react-i18next';

import { RevenueDayForm } from './components/RevenueDayForm';
import { TypeSplit } from './components/TypeSplit';
import { useRevenueDayQuery } from './hooks';
import { usePermission } from '../../api/memberships';
import { DetailHeader, EmptyState, QueryScreen, QueryView, Screen } from '../../components';
import { formatDayTitle } from '../../utils/dateFormats';
import { getLocalDay } from '../../utils/dates';
import { joinParts } from '../../utils/text';
import { useLocationNames, useLocationsQuery } from '../entities/hooks';

// Someone who counts the till after midnight is closing the previous day.
const BUSINESS_DAY_START_HOUR = 5;

function ReadOnlyDay({ locationId, date }) {
  const { t } = useTranslation();
  const dayQuery = useRevenueDayQuery(locationId, date);
  const subtitle = joinParts(useLocationNames([locationId]), formatDayTitle(date, 'long'));
  return (
    <Screen
      header={<DetailHeader title={t('revenue.dayTitle')} subtitle={subtitle} />}
      onRefresh={dayQuery.refetch}
    >
      <QueryView query={dayQuery}>
        {(day) =>
          day?.lines.length > 0 ? (
            <TypeSplit typeTotals={day.lines} />
          ) : (
            <EmptyState
              icon="calendar-blank-outline"
              title={day ? t('revenue.closed') : t('revenue.missing')}
              message={t('revenue.noAmounts')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

export function RevenueDayScreen({ route }) {
  const { t } = useTranslation();
  const canWrite = usePermission('write_revenue');
  const locationsQuery = useLocationsQuery();
  const locationId = route.params?.location_id;
  const date = route.params?.date ?? getLocalDay(subHours(new Date(), BUSINESS_DAY_START_HOUR));
  if (!canWrite) return <ReadOnlyDay locationId={locationId} date={date} />;

  function renderForm(allLocations) {
    const locations = allLocations.filter(({ id, active }) => active || id === locationId);
    // With several locations the user must choose, so that no day lands on the wrong one.
    const onlyLocationId = locations.length === 1 ? locations[0].id : null;
    return (
      <RevenueDayForm
        locations={locations}
        defaultValues={{ location_id: locationId ?? onlyLocationId, date }}
      />
    );
  }

  return (
    <QueryScreen title={t('revenue.dayTitle')} query={locationsQuery}>
      {renderForm}
    </QueryScreen>
  );
}

import { subHours } from 'date-fns/subHours';
import { useTranslation } from 'react-i18next';

import { ReadOnlyDay } from './components/ReadOnlyDay';
import { RevenueDayForm } from './components/RevenueDayForm';
import { usePermission } from '../../api/memberships';
import { QueryScreen } from '../../components';
import { getLocalDay } from '../../utils/dates';
import { useLocationsQuery } from '../entities/hooks';

// Someone who counts the till after midnight is closing the previous day.
const BUSINESS_DAY_START_HOUR = 5;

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

import { useTranslation } from 'react-i18next';

import { useLocationsQuery } from './hooks';
import { useMembership } from '../../api/memberships';
import { DetailHeader, EmptyState, ListScreen, OnlineButton, Pill, Row } from '../../components';

export function LocationsScreen({ navigation }) {
  const { t } = useTranslation();
  const { entity } = useMembership();
  const locationsQuery = useLocationsQuery();
  const openForm = (location) => navigation.navigate('LocationForm', { location });
  const addButton = <OnlineButton icon="plus" label={t('locations.new')} onPress={openForm} />;

  function renderItem(location) {
    return (
      <Row
        icon="map-marker-outline"
        tone={location.active ? 'primary' : 'neutral'}
        title={location.name}
        subtitle={t(`cantons.${location.canton ?? entity.canton}`)}
        trailing={location.active ? undefined : <Pill label={t('locations.inactive')} />}
        onPress={() => openForm(location)}
      />
    );
  }

  return (
    <ListScreen
      header={<DetailHeader title={t('locations.title')} subtitle={entity.name} />}
      query={locationsQuery}
      buildSections={(locations) => [{ key: 'locations', items: locations, renderItem }]}
      floatingAction={locationsQuery.data?.length > 0 && addButton}
      emptyState={
        <EmptyState
          icon="map-marker-outline"
          title={t('locations.emptyTitle')}
          message={t('locations.emptyMessage')}
        >
          {addButton}
        </EmptyState>
      }
    />
  );
}

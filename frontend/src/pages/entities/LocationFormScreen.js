import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useMembership } from '../../api/memberships';
import { Card, FormScreen, SwitchField, TextField } from '../../components';
import { CantonField } from './components/CantonField';
import { useCreateLocation, useUpdateLocation } from './hooks';
import { useClientId } from '../../utils/useClientId';

function getDefaultValues(location) {
  if (!location) return { name: '', canton: null };
  const { name, canton, active, version } = location;
  return { name, canton, active, version };
}

export function LocationFormScreen({ route }) {
  const { t } = useTranslation();
  const { location } = route.params;
  const { entity } = useMembership();
  const id = useClientId();
  const createLocation = useCreateLocation();
  const updateLocation = useUpdateLocation();
  const form = useForm({ defaultValues: getDefaultValues(location) });
  return (
    <FormScreen
      form={form}
      title={location?.name ?? t('locations.new')}
      subtitle={entity.name}
      successMessage={t('common.saved')}
      errorFields={{ name_taken: 'name' }}
      onSubmit={(values) =>
        location ? updateLocation(location.id, values) : createLocation({ id, ...values })
      }
    >
      <Card>
        <TextField
          name="name"
          label={t('locations.name')}
          autoCapitalize="words"
          autoFocus={!location}
          isRequired
        />
        <CantonField extraOptions={[{ value: null, label: t('locations.entityCanton') }]} />
        {location && (
          <SwitchField
            name="active"
            label={t('locations.active')}
            description={t('locations.activeHint')}
          />
        )}
      </Card>
    </FormScreen>
  );
}

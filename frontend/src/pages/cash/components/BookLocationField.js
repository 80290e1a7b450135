import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SelectField } from '../../../components';
import { useLocationsQuery } from '../../entities/hooks';

export function BookLocationField() {
  const { t } = useTranslation();
  const selectedId = useWatch({ name: 'location_id' });
  const options = (useLocationsQuery().data ?? [])
    .filter(({ id, active }) => active || id === selectedId)
    .map(({ id, name }) => ({ value: id, label: name }));
  return (
    <SelectField
      name="location_id"
      label={t('cashBooks.location')}
      hint={t('cashBooks.locationHint')}
      options={[...options, { value: null, label: t('cashBooks.noLocation') }]}
    />
  );
}

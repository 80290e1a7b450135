import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useMembership } from '../../api/memberships';
import { FormScreen } from '../../components';
import { EntityFields } from './components/EntityFields';
import { useUpdateEntity } from './hooks';

export function EditEntityScreen() {
  const { t } = useTranslation();
  const { id, name, uid_number, canton, industry, version } = useMembership().entity;
  const updateEntity = useUpdateEntity();
  const form = useForm({ defaultValues: { name, uid_number, canton, industry, version } });
  return (
    <FormScreen
      form={form}
      title={t('entities.details')}
      subtitle={name}
      successMessage={t('common.saved')}
      onSubmit={(entity) => updateEntity(id, entity)}
    >
      <EntityFields />
    </FormScreen>
  );
}

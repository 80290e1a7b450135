import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '../../components';
import { EntityFields } from './components/EntityFields';
import { useCreateEntity } from './hooks';
import { setActiveEntity } from '../../stores/preferencesStore';
import { useClientId } from '../../utils/useClientId';

export function CreateEntityScreen() {
  const { t } = useTranslation();
  const id = useClientId();
  const createEntity = useCreateEntity();
  const form = useForm({
    defaultValues: { name: '', uid_number: '', canton: null, industry: 'services' },
  });
  return (
    <FormScreen
      form={form}
      title={t('entities.new')}
      subtitle={t('entities.newSubtitle')}
      submitLabel={t('entities.create')}
      successMessage={t('entities.created')}
      onSubmit={(entity) => createEntity({ id, ...entity })}
      onSaved={() => setActiveEntity(id)}
    >
      <EntityFields industryHint={t('entities.industryHint')} />
    </FormScreen>
  );
}

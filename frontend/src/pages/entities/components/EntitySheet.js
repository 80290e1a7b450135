import { useTranslation } from 'react-i18next';

import { useMembership, useMembershipsQuery } from '../../../api/memberships';
import { Avatar, Button, OptionSheet } from '../../../components';
import { openRoute } from '../../../navigation/navigationRef';
import { setActiveEntity } from '../../../stores/preferencesStore';

export function EntitySheet({ onDismiss }) {
  const { t } = useTranslation();
  const activeEntityId = useMembership().entity_id;
  const options = useMembershipsQuery().data.map(({ entity, role }) => ({
    value: entity.id,
    label: entity.name,
    description: t(`roles.${role}`),
    leading: <Avatar name={entity.name} />,
  }));

  function switchEntity(entityId) {
    onDismiss();
    setActiveEntity(entityId);
  }

  function openEntityForm() {
    onDismiss();
    openRoute('CreateEntity');
  }

  return (
    <OptionSheet
      title={t('entities.switch')}
      options={options}
      selectedValues={[activeEntityId]}
      onSelect={switchEntity}
      onDismiss={onDismiss}
      footer={
        <Button variant="tonal" icon="plus" label={t('entities.new')} onPress={openEntityForm} />
      }
    />
  );
}

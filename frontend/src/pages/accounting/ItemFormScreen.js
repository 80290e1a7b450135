import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { usePermission } from '../../api/memberships';
import { Card, FormScreen, SwitchField } from '../../components';
import { ItemFields } from './components/ItemFields';
import { useItemForm } from './useItemForm';

/** Edits the item in `route.params.item`, or creates one. */
export function ItemFormScreen({ list }) {
  const { t } = useTranslation();
  const item = useRoute().params?.item;
  const canManage = usePermission(list.permission);
  return (
    <FormScreen
      {...useItemForm(list, item)}
      title={item?.name ?? t(`${list.textKey}.new`)}
      successMessage={t('common.saved')}
    >
      <Card>
        <ItemFields list={list} />
      </Card>
      {item && canManage && (
        <Card>
          <SwitchField
            name="is_archived"
            label={t('accounting.archived')}
            description={t('accounting.archivedHint')}
          />
        </Card>
      )}
    </FormScreen>
  );
}

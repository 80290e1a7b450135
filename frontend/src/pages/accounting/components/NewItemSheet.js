import { useTranslation } from 'react-i18next';

import { ItemFields } from './ItemFields';
import { FormSheet } from '../../../components';
import { useItemForm } from '../useItemForm';

/** Creates an item of `list` without leaving the form that needs it. */
export function NewItemSheet({ list, onCreated, onDismiss }) {
  const { t } = useTranslation();
  const { onSubmit: createItem, ...formProps } = useItemForm(list);
  return (
    <FormSheet
      {...formProps}
      title={t(`${list.textKey}.new`)}
      submitLabel={t('common.add')}
      onSubmit={(values) => createItem(values).then(onCreated)}
      onDismiss={onDismiss}
    >
      <ItemFields list={list} />
    </FormSheet>
  );
}

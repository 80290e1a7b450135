import { useForm } from 'react-hook-form';

import { useCreateListItem, useUpdateListItem } from './hooks';
import { useClientId } from '../../utils/useClientId';

function getDefaultValues(list, item) {
  const newValues = { name: '', account_number: '', ...list.defaultValues };
  if (!item) return newValues;
  const names = [...Object.keys(newValues), 'is_archived', 'version'];
  return Object.fromEntries(names.map((name) => [name, item[name]]));
}

/** Returns the props of a `FormScreen` or `FormSheet` that edits `item`, or creates one. */
export function useItemForm(list, item) {
  const id = useClientId();
  const createListItem = useCreateListItem(list);
  const updateListItem = useUpdateListItem(list);
  return {
    form: useForm({ defaultValues: getDefaultValues(list, item) }),
    errorFields: { name_taken: 'name', ...list.errorFields },
    onSubmit: (values) =>
      item ? updateListItem(item.id, values) : createListItem({ id, ...values }),
  };
}

import * as services from './services';
import { useEntityMutation, useEntityQuery } from '../../api/hooks';

/**
 * Describes an ordered, archivable list for `ItemListScreen`, `ItemFormScreen` and these hooks.
 *
 * @typedef {object} ItemList
 * @property {string} path Its API path, below which are `/<id>`, `/order` and `/suggestions`.
 * @property {string} resource The resource kind of its live events.
 * @property {string} textKey The prefix of its `title`, `new`, `emptyTitle` and `emptyMessage`.
 * @property {string} formRoute The stack screen that renders its `ItemFormScreen`.
 * @property {string} icon
 * @property {string} permission Without it, a user can change only account numbers.
 * @property {object} defaultValues The values of its own fields for a new item.
 * @property {import('react').ComponentType} Fields The form fields for `defaultValues`.
 * @property {(item) => string} [describeItem] The subtitle after the account number.
 * @property {(item) => string} [getItemIcon]
 * @property {object} [errorFields] See `useSubmit`.
 */

/** @param {ItemList} list Its data includes the archived items. */
export function useListItemsQuery(list, options) {
  return useEntityQuery({
    key: ['list-items', list.path],
    resources: [list.resource],
    fetchData: (api) => services.fetchListItems(api, list),
    ...options,
  });
}

export function useListItem(list, itemId) {
  return useListItemsQuery(list).data?.find((item) => item.id === itemId);
}

export function selectActiveItems(items) {
  return items.filter((item) => !item.is_archived);
}

function useListMutation(list, sendRequest) {
  return useEntityMutation((api, ...args) => sendRequest(api, list, ...args), [list.resource]);
}

export function useCreateListItem(list) {
  return useListMutation(list, services.createListItem);
}

export function useUpdateListItem(list) {
  return useListMutation(list, services.updateListItem);
}

export function useReorderListItems(list) {
  return useListMutation(list, services.reorderListItems);
}

export function useAddSuggestedItems(list) {
  return useListMutation(list, services.addSuggestedItems);
}

export function useCloseMonth() {
  return useEntityMutation(services.closeMonth, ['accounting']);
}

export function useReopenMonth() {
  return useEntityMutation(services.reopenMonth, ['accounting']);
}

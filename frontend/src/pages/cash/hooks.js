import { CASH_BOOK_LIST } from './cashBookList';
import { buildMonthDocument } from './monthPdf';
import * as services from './services';
import { createApi } from '../../api/client';
import { useEntityListQuery, useEntityMutation, useEntityQuery } from '../../api/hooks';
import { useMembership } from '../../api/memberships';
import { sharePdf } from '../../pdf/sharePdf';
import { selectActiveItems, useListItemsQuery } from '../accounting/hooks';

/** Entries and months also show the month lock, which belongs to `accounting`. */
const QUERY_RESOURCES = ['cash', 'accounting'];

/** Returns the cash books that take entries. */
export function useCashBooksQuery() {
  return useListItemsQuery(CASH_BOOK_LIST, { select: selectActiveItems });
}

export function useAllCashBooksQuery() {
  return useListItemsQuery(CASH_BOOK_LIST);
}

export function useCashMonthQuery(month) {
  return useEntityQuery({
    key: ['cash-month', month],
    resources: QUERY_RESOURCES,
    fetchData: (api) => services.fetchCashMonth(api, month),
  });
}

export function useCashEntriesQuery(filters) {
  return useEntityListQuery({
    key: ['cash-entries', filters],
    resources: QUERY_RESOURCES,
    enabled: Boolean(filters.cash_book_id),
    isPersisted: !filters.search,
    fetchPage: (api, cursor) => services.fetchCashEntries(api, filters, cursor),
  });
}

export function useCashEntryQuery(entryId) {
  return useEntityQuery({
    key: ['cash-entry', entryId],
    resources: QUERY_RESOURCES,
    fetchData: (api) => services.fetchCashEntry(api, entryId),
  });
}

export function useLastCategoryIdQuery(supplier) {
  return useEntityQuery({
    key: ['last-category', supplier],
    resources: QUERY_RESOURCES,
    enabled: Boolean(supplier),
    isPersisted: false,
    gcTime: 0,
    fetchData: (api) => services.fetchLastCategoryId(api, supplier),
  });
}

export function useReadReceipt() {
  const entityId = useMembership().entity_id;
  return (documentId) => services.readReceipt(createApi(entityId), documentId);
}

export function useShareMonthPdf() {
  const { entity } = useMembership();
  return async function shareMonthPdf(book, month) {
    const statement = await services.fetchMonthStatement(createApi(entity.id), book.id, month);
    await sharePdf({ entityName: entity.name, ...buildMonthDocument(book, statement) });
  };
}

export function useCreateCashEntry() {
  return useEntityMutation(services.createCashEntry, ['cash']);
}

export function useUpdateCashEntry() {
  return useEntityMutation(services.updateCashEntry, ['cash']);
}

export function useVoidCashEntry() {
  return useEntityMutation(services.voidCashEntry, ['cash']);
}

export function useAttachReceipt() {
  return useEntityMutation(services.attachReceipt, ['cash']);
}

export function useReviewCashEntry() {
  return useEntityMutation(services.reviewCashEntry, ['cash']);
}

export function useSetOpeningBalance() {
  return useEntityMutation(services.setOpeningBalance, ['cash']);
}

export function useCreateCashCount() {
  return useEntityMutation(services.createCashCount, ['cash']);
}

export function useCorrectCashCount() {
  return useEntityMutation(services.correctCashCount, ['cash']);
}

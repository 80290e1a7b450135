import { fetchAllPages } from '../../api/client';
import { CATEGORY_LIST } from '../accounting/categoryList';
import { fetchListItems } from '../accounting/services';
import { extractDocument } from '../extraction/services';

/** @returns {Promise<import('../../api/schema').CashMonth>} */
export function fetchCashMonth(api, month) {
  return api.get(`/cash/months/${month}`);
}

/** @returns {Promise<import('../../api/schema').CashEntryRowPage>} */
export function fetchCashEntries(api, filters, cursor) {
  return api.get('/cash/entries', { ...filters, cursor });
}

export function getEntryPath(entryId) {
  return `/cash/entries/${encodeURIComponent(entryId)}`;
}

/** @returns {Promise<import('../../api/schema').CashEntryDetail>} */
export function fetchCashEntry(api, entryId) {
  return api.get(getEntryPath(entryId));
}

/** Returns a book's figures of `month` and all of its entries, oldest first. */
export async function fetchMonthStatement(api, bookId, month) {
  const [{ close, books }, entries] = await Promise.all([
    fetchCashMonth(api, month),
    fetchAllPages(api, '/cash/entries', { cash_book_id: bookId, month }),
  ]);
  const figures = books.find((item) => item.cash_book_id === bookId);
  return { month, close, figures, entries: entries.reverse() };
}

export async function fetchLastCategoryId(api, supplier) {
  return (await api.get('/cash/category-proposal', { supplier })).category_id;
}

/**
 * Returns the extraction of a receipt with a `category_id`: the one last chosen for its supplier,
 * or else the one that the extractor recognized.
 */
export async function readReceipt(api, documentId) {
  const [extraction, categories] = await Promise.all([
    extractDocument(api, documentId, 'receipt'),
    fetchListItems(api, CATEGORY_LIST),
  ]);
  const { supplier, category: key, confidence } = extraction;
  const lastCategoryId = supplier && (await fetchLastCategoryId(api, supplier));
  if (lastCategoryId) {
    return {
      ...extraction,
      category_id: lastCategoryId,
      confidence: { ...confidence, category: 1 },
    };
  }
  const category = key && categories.find((item) => item.key === key && !item.is_archived);
  return { ...extraction, category_id: category?.id };
}

/** @param {import('../../api/schema').CashEntryCreate} entry */
export function createCashEntry(api, entry) {
  return api.post('/cash/entries', entry);
}

/** @param {import('../../api/schema').CashEntryUpdate} entry */
export function updateCashEntry(api, entryId, entry) {
  return api.put(getEntryPath(entryId), entry);
}

export function voidCashEntry(api, entryId, values) {
  return api.post(`${getEntryPath(entryId)}/void`, values);
}

export function attachReceipt(api, entryId, documentId) {
  return api.put(`${getEntryPath(entryId)}/receipt`, { document_id: documentId });
}

export function reviewCashEntry(api, { id, version }, isReviewed) {
  return api.put(`${getEntryPath(id)}/review`, { is_reviewed: isReviewed, version });
}

export function setOpeningBalance(api, bookId, values) {
  return api.put(`/cash/books/${bookId}/opening-balance`, values);
}

export function createCashCount(api, bookId, values) {
  return api.post(`/cash/books/${bookId}/counts`, values);
}

export function correctCashCount(api, entryId) {
  return api.post(`${getEntryPath(entryId)}/correct`);
}

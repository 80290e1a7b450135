import { useEffect } from 'react';

import { buildProposedValues } from './invoiceValues';
import { CATEGORY_LIST } from '../accounting/categoryList';
import { selectActiveItems, useListItemsQuery } from '../accounting/hooks';
import { useProposal } from '../extraction/useProposal';

/**
 * Fills `form` once `extraction` is done, and returns `getWarning` of `useProposal`. The category
 * last chosen for the supplier takes precedence over the extracted one.
 */
export function useInvoiceProposal(form, extraction, previousCategoryId) {
  const { applyProposal, getWarning } = useProposal(form);
  const categories = selectActiveItems(useListItemsQuery(CATEGORY_LIST).data ?? []);
  const previousCategory = categories.find(({ id }) => id === previousCategoryId);
  const extractedCategory = categories.find(({ key }) => key && key === extraction?.category);
  const categoryId = (previousCategory ?? extractedCategory)?.id;
  const categoryConfidence = previousCategory ? 1 : extraction?.confidence.category;

  useEffect(() => {
    if (extraction?.ai_status !== 'done') return;
    const { confidence } = extraction;
    applyProposal(buildProposedValues(extraction), {
      ...confidence,
      invoice_date: confidence.date,
    });
  }, [applyProposal, extraction]);

  useEffect(() => {
    if (categoryId) applyProposal({ category_id: categoryId }, { category_id: categoryConfidence });
  }, [applyProposal, categoryId, categoryConfidence]);

  return getWarning;
}

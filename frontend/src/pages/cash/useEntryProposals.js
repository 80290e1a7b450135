import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { buildProposal } from './entryForm';
import { useLastCategoryIdQuery, useReadReceipt } from './hooks';
import { useDebouncedValue } from '../../utils/useDebouncedValue';
import { useProposal } from '../extraction/useProposal';

/** Pre-fills the entry `form` from a receipt, and its category from a typed description. */
export function useEntryProposals(form, { isNewEntry }) {
  const readReceipt = useReadReceipt();
  const { applyProposal, getWarning } = useProposal(form);
  const [extraction, setExtraction] = useState(null);
  const description = useDebouncedValue(useWatch({ control: form.control, name: 'description' }));
  const lastCategoryId = useLastCategoryIdQuery(isNewEntry && description.trim()).data;

  useEffect(() => {
    if (lastCategoryId && !form.getValues('category_id')) {
      applyProposal({ category_id: lastCategoryId });
    }
  }, [lastCategoryId, form, applyProposal]);

  async function proposeFromReceipt(documentId) {
    setExtraction({ ai_status: 'pending' });
    const result = await readReceipt(documentId).catch(() => ({ ai_status: 'failed' }));
    // The user may have replaced the receipt in the meantime.
    if (form.getValues('document_id') !== documentId) return;
    setExtraction(result);
    if (result.ai_status === 'done') applyProposal(...buildProposal(result));
  }

  return { extraction, proposeFromReceipt, getWarning };
}

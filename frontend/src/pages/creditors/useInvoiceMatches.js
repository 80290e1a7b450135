import { useWatch } from 'react-hook-form';

import { useInvoiceMatchesQuery } from './hooks';
import { useDebouncedValue } from '../../utils/useDebouncedValue';

/** Queries the duplicate, previous IBAN and previous category for what `form` holds now. */
export function useInvoiceMatches(form, { documentId, invoiceId, enabled }) {
  const [supplier, invoiceNumber, iban] = useWatch({
    control: form.control,
    name: ['supplier', 'invoice_no', 'iban'],
  });
  const draft = {
    document_id: documentId,
    invoice_id: invoiceId,
    supplier: useDebouncedValue(supplier),
    invoice_no: useDebouncedValue(invoiceNumber),
    iban: useDebouncedValue(iban),
  };
  return useInvoiceMatchesQuery(draft, { enabled });
}

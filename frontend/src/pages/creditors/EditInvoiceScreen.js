import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { InvoiceForm } from './components/InvoiceForm';
import { useUpdateInvoice } from './hooks';
import { buildEditValues } from './invoiceValues';
import { useInvoiceMatches } from './useInvoiceMatches';

export function EditInvoiceScreen({ route }) {
  const { t } = useTranslation();
  const { invoice } = route.params;
  const updateInvoice = useUpdateInvoice();
  const form = useForm({ defaultValues: buildEditValues(invoice) });
  const matchesQuery = useInvoiceMatches(form, {
    documentId: invoice.document_id,
    invoiceId: invoice.id,
  });
  return (
    <InvoiceForm
      form={form}
      title={t('creditors.editTitle')}
      subtitle={invoice.supplier}
      successMessage={t('common.saved')}
      documentId={invoice.document_id}
      matchesQuery={matchesQuery}
      saveInvoice={(input) => updateInvoice(invoice.id, input)}
    />
  );
}

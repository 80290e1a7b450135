import { useTranslation } from 'react-i18next';

import { InvoiceFields } from './InvoiceFields';
import { InvoiceWarnings } from './InvoiceWarnings';
import { PreviewLayout } from './PreviewLayout';
import { FormScreen } from '../../../components';
import { askConfirmation } from '../../../stores/feedbackStore';
import { CATEGORY_LIST } from '../../accounting/categoryList';
import { useListItemsQuery } from '../../accounting/hooks';
import { buildInvoiceInput } from '../invoiceValues';

/** A `FormScreen` that passes the API's input to `saveInvoice`. `notices` appear above the fields. */
export function InvoiceForm({
  documentId,
  isUploaded,
  matchesQuery,
  getWarning,
  notices,
  saveInvoice,
  ...screenProps
}) {
  const { t } = useTranslation();
  const categories = useListItemsQuery(CATEGORY_LIST).data;
  const matches = matchesQuery.data;

  async function saveValues(values) {
    const category = categories?.find(({ id }) => id === values.category_id);
    const input = buildInvoiceInput(values, category);
    try {
      return await saveInvoice(input);
    } catch (error) {
      if (error.code !== 'duplicate_invoice') throw error;
      await matchesQuery.refetch();
      const isConfirmed = await askConfirmation({
        title: t('creditors.saveDuplicateTitle'),
        message: t('creditors.saveDuplicateMessage'),
        confirmLabel: t('creditors.saveDuplicate'),
      });
      return isConfirmed && saveInvoice({ ...input, allow_duplicate: true });
    }
  }

  return (
    <FormScreen onSubmit={saveValues} {...screenProps}>
      <InvoiceWarnings
        duplicateOfId={matches?.duplicate_of?.id}
        previousIban={matches?.previous_iban}
      />
      <PreviewLayout documentId={documentId} isUploaded={isUploaded}>
        {notices}
        <InvoiceFields getWarning={getWarning} />
      </PreviewLayout>
    </FormScreen>
  );
}

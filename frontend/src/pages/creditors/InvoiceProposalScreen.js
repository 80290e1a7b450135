import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/errorMessages';
import { Notice } from '../../components';
import { InvoiceForm } from './components/InvoiceForm';
import { useCreateInvoice, useDiscardProposal, useInvoiceExtractionQuery } from './hooks';
import { buildEmptyValues, hasForeignAmount } from './invoiceValues';
import { useInvoiceMatches } from './useInvoiceMatches';
import { useInvoiceProposal } from './useInvoiceProposal';
import { useClientId } from '../../utils/useClientId';
import { useQueuedUploads } from '../documents/uploadQueue';
import { ExtractionNotice } from '../extraction/components/ExtractionNotice';

function ProposalNotice({ extractionQuery: { data: extraction, error, refetch } }) {
  const { t } = useTranslation();
  if (error?.status === 404) return <Notice message={t('creditors.proposalGone')} />;
  if (!extraction) {
    if (!error) return <ExtractionNotice status="pending" />;
    return (
      <Notice
        tone="error"
        message={getErrorMessage(error)}
        action={{ label: t('common.retry'), onPress: refetch }}
      />
    );
  }
  const { ai_status, failure_reason, amount, currency } = extraction;
  if (hasForeignAmount(extraction))
    return <Notice message={t('creditors.foreignAmount', { amount, currency })} />;
  return <ExtractionNotice status={ai_status} failureReason={failure_reason} />;
}

/**
 * Confirms an upload as an invoice. It opens while the file is still in the upload queue. With
 * `isSingleUpload` it goes on to the invoice, and otherwise back to the other uploads.
 */
export function InvoiceProposalScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { document_id: documentId, isSingleUpload } = route.params;
  const id = useClientId();
  const createInvoice = useCreateInvoice();
  const discardProposal = useDiscardProposal();
  const form = useForm({ defaultValues: buildEmptyValues() });
  const isUploaded = useQueuedUploads('invoice').every((item) => item.id !== documentId);
  const extractionQuery = useInvoiceExtractionQuery(documentId, { enabled: isUploaded });
  const matchesQuery = useInvoiceMatches(form, { documentId, enabled: isUploaded });
  const getWarning = useInvoiceProposal(
    form,
    extractionQuery.data,
    matchesQuery.data?.previous_category_id,
  );
  const deletion = {
    label: t('creditors.discard'),
    title: t('creditors.discardTitle'),
    message: t('creditors.discardMessage'),
    successMessage: t('creditors.discarded'),
    disabled: !isUploaded,
    onDelete: () => discardProposal(documentId),
  };

  return (
    <InvoiceForm
      form={form}
      title={t('creditors.confirmTitle')}
      subtitle={t('creditors.confirmSubtitle')}
      deletion={deletion}
      submitLabel={t('creditors.confirm')}
      successMessage={t('creditors.confirmed')}
      isSubmitDisabled={!isUploaded}
      documentId={documentId}
      isUploaded={isUploaded}
      matchesQuery={matchesQuery}
      getWarning={getWarning}
      notices={isUploaded && <ProposalNotice extractionQuery={extractionQuery} />}
      saveInvoice={(input) => createInvoice({ ...input, id, document_id: documentId })}
      onSaved={isSingleUpload ? () => navigation.replace('Invoice', { id }) : undefined}
    />
  );
}

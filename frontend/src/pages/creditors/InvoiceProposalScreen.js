import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/errorMessages';
import { Notice } from '../../components';
import { DiscardProposalButton } from './components/DiscardProposalButton';
import { InvoiceForm } from './components/InvoiceForm';
import { useCreateInvoice, useInvoiceExtractionQuery } from './hooks';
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
  return (
    ai_status !== 'done' && <ExtractionNotice status={ai_status} failureReason={failure_reason} />
  );
}

/** Confirms an upload as an invoice. It opens while the file is still in the upload queue. */
export function InvoiceProposalScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { document_id: documentId } = route.params;
  const id = useClientId();
  const createInvoice = useCreateInvoice();
  const form = useForm({ defaultValues: buildEmptyValues() });
  const isUploaded = useQueuedUploads('invoice').every((item) => item.id !== documentId);
  const extractionQuery = useInvoiceExtractionQuery(documentId, { enabled: isUploaded });
  const matchesQuery = useInvoiceMatches(form, { documentId, enabled: isUploaded });
  const getWarning = useInvoiceProposal(
    form,
    extractionQuery.data,
    matchesQuery.data?.previous_category_id,
  );
  const [isDiscarded, setIsDiscarded] = useState(false);

  // Leaving in an effect ensures that `hasDraft` has switched off the form's own confirmation.
  useEffect(() => {
    if (isDiscarded) navigation.goBack();
  }, [isDiscarded, navigation]);

  return (
    <InvoiceForm
      form={form}
      title={t('creditors.confirmTitle')}
      subtitle={t('creditors.confirmSubtitle')}
      headerActions={
        <DiscardProposalButton
          documentId={documentId}
          disabled={!isUploaded}
          onDiscarded={() => setIsDiscarded(true)}
        />
      }
      submitLabel={t('creditors.confirm')}
      successMessage={t('creditors.confirmed')}
      hasDraft={isDiscarded}
      isSubmitDisabled={!isUploaded}
      documentId={documentId}
      isUploaded={isUploaded}
      matchesQuery={matchesQuery}
      getWarning={getWarning}
      notices={isUploaded && <ProposalNotice extractionQuery={extractionQuery} />}
      saveInvoice={(input) => createInvoice({ ...input, id, document_id: documentId })}
    />
  );
}

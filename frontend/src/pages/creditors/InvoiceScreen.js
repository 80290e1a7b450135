import { useTranslation } from 'react-i18next';

import { usePermission } from '../../api/memberships';
import {
  DetailHeader,
  Notice,
  QueryScreen,
  QueryView,
  Screen,
  SectionHeader,
} from '../../components';
import { InvoiceButtons, InvoiceMenu } from './components/InvoiceActions';
import { InvoiceFacts } from './components/InvoiceFacts';
import { InvoiceWarnings } from './components/InvoiceWarnings';
import { PaymentFileNotice } from './components/PaymentFileNotice';
import { PreviewLayout } from './components/PreviewLayout';
import { formatNumberAndDate, isOpenInvoice } from './formatting';
import { useInvoiceQuery } from './hooks';
import { getLocalDay } from '../../utils/dates';
import { EventTimeline } from '../audit/components/EventTimeline';
import { useAuditEventsQuery } from '../audit/hooks';
import { CommentThread } from '../comments/components/CommentThread';
import { useMarkRecordRead } from '../notifications/hooks';

const LOCKING_STATUSES = ['approved', 'voided'];

/** Names who locked the invoice. The event has the name of the status, and `events` are newest first. */
function LockNotice({ status, events = [] }) {
  const { t } = useTranslation();
  const event = LOCKING_STATUSES.includes(status) && events.find(({ action }) => action === status);
  if (!event) return null;
  return (
    <Notice
      tone={status === 'voided' ? 'error' : 'primary'}
      icon="lock-outline"
      message={t(`creditors.locked.${status}`, {
        name: event.actor.name,
        date: getLocalDay(event.at),
      })}
    />
  );
}

function InvoiceDetails({ invoice, onRefresh }) {
  const { t } = useTranslation();
  const eventsQuery = useAuditEventsQuery({ object_id: invoice.id }, { resources: ['creditors'] });
  const canApprove = usePermission('manage_entity');
  const isOpen = isOpenInvoice(invoice);
  useMarkRecordRead(invoice.id);
  return (
    <Screen
      header={
        <DetailHeader
          title={invoice.supplier}
          subtitle={formatNumberAndDate(invoice.invoice_no, invoice.invoice_date)}
          actions={invoice.status !== 'voided' && <InvoiceMenu invoice={invoice} />}
        />
      }
      footer={isOpen && <InvoiceButtons invoice={invoice} />}
      onRefresh={onRefresh}
    >
      <InvoiceWarnings
        duplicateOfId={invoice.duplicate_of_id}
        previousIban={isOpen && invoice.previous_iban}
      />
      {invoice.status === 'to_check' && !canApprove && (
        <Notice tone="primary" message={t('creditors.awaitsApproval')} />
      )}
      {invoice.status === 'approved' && <PaymentFileNotice invoiceId={invoice.id} />}
      <LockNotice status={invoice.status} events={eventsQuery.data} />
      <PreviewLayout documentId={invoice.document_id}>
        <InvoiceFacts invoice={invoice} />
      </PreviewLayout>
      <SectionHeader title={t('creditors.history')} />
      <QueryView query={eventsQuery}>
        {(events) => (
          <EventTimeline
            events={[...events].reverse()}
            formatTitle={({ action }) => t(`creditors.events.${action}`)}
          />
        )}
      </QueryView>
      <CommentThread parentPath={`/creditors/${invoice.id}`} resource="creditors" />
    </Screen>
  );
}

export function InvoiceScreen({ route }) {
  const { t } = useTranslation();
  const invoiceQuery = useInvoiceQuery(route.params.id);
  return (
    <QueryScreen title={t('creditors.invoice')} query={invoiceQuery}>
      {(invoice) => <InvoiceDetails invoice={invoice} onRefresh={invoiceQuery.refetch} />}
    </QueryScreen>
  );
}

import { useTranslation } from 'react-i18next';

import { DuplicatePill, InvoiceDuePill, InvoiceStatusPill, NewIbanPill } from './InvoicePills';
import { Pill, PillRow, Row, RowValue } from '../../../components';
import { openRoute } from '../../../navigation/navigationRef';
import { getLocalDay } from '../../../utils/dates';
import { formatAmount } from '../../../utils/money';
import { formatNumberAndDate, isCreditNote, isOpenInvoice } from '../formatting';

const PILL_PROPS_BY_AI_STATUS = {
  pending: { icon: 'text-recognition', tone: 'neutral' },
  done: { icon: 'auto-fix', tone: 'primary' },
  failed: { icon: 'pencil-outline', tone: 'warning' },
};

/** An open invoice shows its status only with `hasStatus`, because its filter already names it. */
export function InvoiceRow({ invoice, hasStatus }) {
  const { t } = useTranslation();
  const isOpen = isOpenInvoice(invoice);
  const isCredit = isCreditNote(invoice);
  const duePill = invoice.due_date ? (
    <InvoiceDuePill day={invoice.due_date} />
  ) : (
    <Pill label={t('creditors.noDueDate')} />
  );
  return (
    <Row
      title={invoice.supplier}
      subtitle={formatNumberAndDate(invoice.invoice_no, invoice.invoice_date)}
      trailing={
        <RowValue value={formatAmount(invoice.amount)} tone={isCredit ? 'success' : undefined} />
      }
      onPress={() => openRoute('Invoice', { id: invoice.id })}
    >
      <PillRow>
        {(hasStatus || !isOpen) && <InvoiceStatusPill invoice={invoice} />}
        {isCredit ? <Pill tone="success" label={t('creditors.creditNote')} /> : isOpen && duePill}
        {invoice.duplicate_of_id && <DuplicatePill />}
        {isOpen && invoice.previous_iban && <NewIbanPill />}
      </PillRow>
    </Row>
  );
}

export function ProposalRow({ proposal }) {
  const { t } = useTranslation();
  const { ai_status, supplier, invoice_no, date, created_at, amount, currency } =
    proposal.extraction;
  return (
    <Row
      title={supplier ?? proposal.document_name}
      subtitle={formatNumberAndDate(invoice_no, date ?? getLocalDay(created_at))}
      trailing={
        amount && (
          <RowValue
            value={formatAmount(amount)}
            caption={currency !== 'CHF' && currency}
            tone="neutral"
          />
        )
      }
      onPress={() => openRoute('InvoiceProposal', { document_id: proposal.id })}
    >
      <PillRow>
        <Pill
          {...PILL_PROPS_BY_AI_STATUS[ai_status]}
          label={t(`creditors.aiStatuses.${ai_status}`)}
        />
        {proposal.duplicate_of_id && <DuplicatePill />}
      </PillRow>
    </Row>
  );
}

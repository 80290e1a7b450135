import { useTranslation } from 'react-i18next';

import { Row, RowGroup } from '../../../components';
import { openRoute } from '../../../navigation/navigationRef';
import { NewPaymentFileRow } from '../../exports/components/NewPaymentFileRow';
import { usePaymentProposalQuery } from '../../exports/hooks';

/** Offers a new payment file, and to mark the unpaid invoices of each earlier one as paid. */
export function PaymentFileRows() {
  const { t } = useTranslation();
  const items = usePaymentProposalQuery().data?.items ?? [];
  const exportTimes = new Set(items.map((item) => item.exported_at).filter(Boolean));

  function renderExportedFile(time) {
    const invoices = items.filter((item) => item.exported_at === time).map((item) => item.invoice);
    return (
      <Row
        key={time}
        icon="check-all"
        tone="success"
        title={t('creditors.markExportedPaid', { count: invoices.length })}
        subtitle={t('creditors.exportedAt', { time })}
        onPress={() => openRoute('InvoicePayment', { invoices })}
      />
    );
  }

  return (
    <RowGroup>
      <NewPaymentFileRow />
      {[...exportTimes].map(renderExportedFile)}
    </RowGroup>
  );
}

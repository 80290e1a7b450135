import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';
import { usePaymentProposalQuery } from '../../exports/hooks';

export function PaymentFileNotice({ invoiceId }) {
  const { t } = useTranslation();
  const items = usePaymentProposalQuery().data?.items;
  const time = items?.find(({ invoice }) => invoice.id === invoiceId)?.exported_at;
  if (!time) return null;
  return <Notice icon="bank-outline" message={t('creditors.exportedNotice', { time })} />;
}

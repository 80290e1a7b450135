import { useTranslation } from 'react-i18next';

import { Pill } from '../../../components';

const PILL_PROPS_BY_STATUS = {
  to_check: { tone: 'warning' },
  approved: { tone: 'primary', icon: 'check' },
  paid: { tone: 'success', icon: 'check-all' },
  voided: { tone: 'neutral', icon: 'cancel' },
};

export function InvoiceStatusPill({ invoice: { status, payment_date } }) {
  const { t } = useTranslation();
  const label = payment_date
    ? t('creditors.paidOn', { date: payment_date })
    : t(`creditors.statuses.${status}`);
  return <Pill label={label} {...PILL_PROPS_BY_STATUS[status]} />;
}

export function DuplicatePill() {
  const { t } = useTranslation();
  return <Pill tone="warning" icon="content-copy" label={t('creditors.duplicate')} />;
}

import { useTranslation } from 'react-i18next';

import { DueDatePill, Pill } from '../../../components';
import { formatDay } from '../../../utils/dateFormats';
import { countDays } from '../../../utils/dates';
import { useToday } from '../../../utils/useToday';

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

/** Names `day` as the due date, because it stands beside the invoice date. */
export function InvoiceDuePill({ day }) {
  const { t } = useTranslation();
  const remainingDays = countDays(useToday(), day);
  if (remainingDays < 0) return <DueDatePill day={day} />;
  const label = t('creditors.dueOn', { day: formatDay(day, 'short') });
  return <Pill tone={remainingDays <= 1 ? 'warning' : 'neutral'} label={label} />;
}

export function DuplicatePill() {
  const { t } = useTranslation();
  return <Pill tone="warning" icon="content-copy" label={t('creditors.duplicate')} />;
}

export function NewIbanPill() {
  const { t } = useTranslation();
  return <Pill tone="error" icon="alert-outline" label={t('creditors.newIban')} />;
}

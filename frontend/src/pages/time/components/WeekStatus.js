import { useTranslation } from 'react-i18next';

import { Notice, Pill } from '../../../components';

const STATUS_STYLES = {
  open: { tone: 'neutral', icon: 'lock-open-variant-outline' },
  submitted: { tone: 'primary', icon: 'send-outline' },
  approved: { tone: 'success', icon: 'lock-outline' },
  returned: { tone: 'error', icon: 'arrow-u-left-top' },
};

export function WeekStatusPill({ status }) {
  const { t } = useTranslation();
  return <Pill tone={STATUS_STYLES[status].tone} label={t(`weeks.statuses.${status}`)} />;
}

/** Says who last changed the status of `week`, when and why. */
export function WeekStatusNotice({ week }) {
  const { t } = useTranslation();
  if (week.status === 'open' && !week.comment) return null;
  const values = { name: week.decided_by?.name, time: week.decided_at, comment: week.comment };
  return (
    <Notice
      {...STATUS_STYLES[week.status]}
      message={t(`weeks.statusNotices.${week.status}`, values)}
    />
  );
}

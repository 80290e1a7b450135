import { useTranslation } from 'react-i18next';

import { StatStrip } from '../../../components';
import { formatHours, formatSignedHours } from '../../../utils/hours';

function buildSignedStat(label, minutes) {
  return { label, value: formatSignedHours(minutes), tone: minutes > 0 ? 'success' : 'neutral' };
}

export function WeekStats({ week }) {
  const { t } = useTranslation();
  const hasTarget = week.pay_type === 'monthly' || week.target_minutes > 0;
  const stats = [
    hasTarget && { label: t('weeks.target'), value: formatHours(week.target_minutes) },
    { label: t('weeks.worked'), value: formatHours(week.worked_minutes) },
    hasTarget && buildSignedStat(t('weeks.overtime'), week.overtime_minutes),
    (hasTarget || week.balance_minutes !== 0) &&
      buildSignedStat(t('weeks.balance'), week.balance_minutes),
  ];
  return <StatStrip stats={stats.filter(Boolean)} />;
}

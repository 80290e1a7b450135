import { useTranslation } from 'react-i18next';

import { Notice, StatStrip } from '../../../components';
import { formatDayCount } from '../days';

/** The days that leave uses and the days left with it. `effect` is undefined while it loads. */
export function LeaveEffect({ effect }) {
  const { t } = useTranslation();
  const balance = effect?.balance;
  const isOverdrawn = Number(balance?.remaining_days) < 0;
  const stats = [
    { label: t('leave.uses'), value: effect ? formatDayCount(effect.day_count) : '–' },
    balance && {
      label: t('leave.leftAfter', { year: balance.year }),
      value: formatDayCount(balance.remaining_days),
      tone: isOverdrawn ? 'error' : 'success',
    },
  ].filter(Boolean);
  return (
    <>
      <StatStrip stats={stats} />
      {isOverdrawn && (
        <Notice message={t('leave.overdrawn', { days: formatDayCount(-balance.remaining_days) })} />
      )}
    </>
  );
}

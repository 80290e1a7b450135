import { useTranslation } from 'react-i18next';

import { Pill } from './Pill';
import { formatDay } from '../../utils/dateFormats';
import { countDays } from '../../utils/dates';
import { useToday } from '../../utils/useToday';

export function DueDatePill({ day }) {
  const { t } = useTranslation();
  const remainingDays = countDays(useToday(), day);
  if (remainingDays < 0)
    return <Pill tone="error" label={t('common.daysLate', { count: -remainingDays })} />;
  if (remainingDays === 0) return <Pill tone="warning" label={t('common.today')} />;
  if (remainingDays === 1) return <Pill tone="warning" label={t('common.tomorrow')} />;
  return <Pill label={formatDay(day, 'short')} />;
}

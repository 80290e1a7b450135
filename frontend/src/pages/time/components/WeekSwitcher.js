import { useTranslation } from 'react-i18next';

import { PeriodSwitcher } from '../../../components';
import { useIsSmallScreen } from '../../../theme';
import { formatWeek } from '../../../utils/dateFormats';
import { getIsoWeek, getToday, parseIsoWeek, shiftDay } from '../../../utils/dates';

export function WeekSwitcher({ isoWeek, onChange }) {
  const { t } = useTranslation();
  const weekStart = parseIsoWeek(isoWeek);
  const title = formatWeek(weekStart);
  // On a small screen, a week across two months would wrap within a date.
  const isSmallScreen = useIsSmallScreen();
  return (
    <PeriodSwitcher
      title={isSmallScreen ? title.replace(' · ', '\n') : title}
      previousLabel={t('weeks.previous')}
      nextLabel={t('weeks.next')}
      hasNext={isoWeek < getIsoWeek(getToday())}
      onStep={(step) => onChange(getIsoWeek(shiftDay(weekStart, 7 * step)))}
    />
  );
}

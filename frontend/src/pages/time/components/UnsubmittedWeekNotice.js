import { useTranslation } from 'react-i18next';

import { useMembership } from '../../../api/memberships';
import { Notice } from '../../../components';
import { getIsoWeek, shiftDay } from '../../../utils/dates';
import { useToday } from '../../../utils/useToday';
import { useWeeksQuery } from '../../timesheets/hooks';

/** Reminds the user of last week's hours until they are submitted. `onShow` receives that week. */
export function UnsubmittedWeekNotice({ onShow }) {
  const { t } = useTranslation();
  const lastWeek = getIsoWeek(shiftDay(useToday(), -7));
  const week = useWeeksQuery({ employee_id: useMembership().employee_id, week: lastWeek })
    .data?.[0];
  if (!week?.worked_minutes || !['open', 'returned'].includes(week.status)) return null;
  return (
    <Notice
      tone="primary"
      icon="send-clock-outline"
      message={t('weeks.unsubmitted')}
      action={{ label: t('months.openWeek'), onPress: () => onShow(lastWeek) }}
    />
  );
}

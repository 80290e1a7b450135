import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';
import { openRoute } from '../../../navigation/navigationRef';
import { useRunningLeaverEntriesQuery } from '../hooks';

/** Asks an admin for the real end of each leaver's running entry, or only that of `employeeId`. */
export function LeaverClockNotices({ employeeId }) {
  const { t } = useTranslation();
  const entries = useRunningLeaverEntriesQuery().data ?? [];
  return entries
    .filter(({ employee }) => !employeeId || employee.id === employeeId)
    .map(({ employee, ...entry }) => (
      <Notice
        key={entry.id}
        icon="timer-alert-outline"
        message={t('clock.leaverNotice', { name: employee.name, start: entry.start })}
        action={{
          label: t('clock.overlong.action'),
          onPress: () => openRoute('TimeEntryForm', { entry, employee }),
        }}
      />
    ));
}

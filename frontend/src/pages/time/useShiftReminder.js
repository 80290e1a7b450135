import { addHours } from 'date-fns/addHours';
import { isFuture } from 'date-fns/isFuture';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { adapters } from '../../adapters/registry';
import { useMembership } from '../../api/memberships';

const REMINDER_DELAY_HOURS = 12;

/** Keeps a reminder scheduled for the running `shift` of the active entity, and none without it. */
export function useShiftReminder(shift) {
  const { t } = useTranslation();
  const { id, entity, entity_id: entityId } = useMembership();
  const start = shift?.start;

  useEffect(() => {
    if (!start) {
      adapters.reminders.cancelReminder(id);
      return undefined;
    }
    let isCurrent = true;
    async function scheduleReminder(date) {
      if (!isFuture(date) || !(await adapters.reminders.requestPermission()) || !isCurrent) return;
      await adapters.reminders.scheduleReminder({
        id,
        date,
        title: t('clock.reminder.title'),
        body: t('clock.reminder.body', { name: entity.name, start }),
        data: { entityId, routeName: 'TimeClock' },
      });
    }
    scheduleReminder(addHours(start, REMINDER_DELAY_HOURS));
    return () => {
      isCurrent = false;
    };
  }, [id, entityId, entity.name, start, t]);
}

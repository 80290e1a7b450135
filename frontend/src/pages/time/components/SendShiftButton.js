import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../../api/errorMessages';
import { ActionButton } from '../../../components';
import { discardGroup } from '../../../offline/queue';
import { useUser } from '../../../stores/sessionStore';
import { getLocalDay } from '../../../utils/dates';
import { useMembersQuery } from '../../entities/hooks';
import { useCreateTask } from '../../tasks/hooks';
import { formatPauses, formatTimeRange } from '../entryTexts';

/** Moves a rejected `shift` from the offline queue into a task for an admin. */
export function SendShiftButton({ shift }) {
  const { t } = useTranslation();
  const userId = useUser().id;
  const members = useMembersQuery().data ?? [];
  const createTask = useCreateTask();
  const admin = members.find((member) => member.role === 'admin' && member.user_id !== userId);
  if (!admin) return null;

  async function sendShift() {
    const { name } = members.find((member) => member.user_id === userId);
    const lines = [
      formatTimeRange(shift),
      formatPauses(shift.pauses),
      getErrorMessage(shift.error),
    ];
    await createTask({
      // The shift's id keeps a retry from creating a second task.
      id: shift.id,
      title: t('clock.rejected.taskTitle', { name, date: getLocalDay(shift.start) }),
      description: lines.join('\n'),
      assignee_id: admin.user_id,
    });
    await discardGroup(shift.id);
  }

  return (
    <ActionButton
      icon="send-outline"
      label={t('clock.rejected.send')}
      successMessage={t('clock.rejected.sent', { name: admin.name })}
      onPress={sendShift}
    />
  );
}

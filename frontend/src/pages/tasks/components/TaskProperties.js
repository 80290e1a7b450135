import { useTranslation } from 'react-i18next';

import { Avatar, DueDatePill, Row, RowGroup } from '../../../components';
import { formatDay } from '../../../utils/dateFormats';
import { getToday, shiftDay } from '../../../utils/dates';
import { STATUS_APPEARANCES } from '../statuses';

/** The status, assignee and due date. Without the handlers, the rows are read-only. */
export function TaskProperties({ task, onChooseStatus, onEdit }) {
  const { t } = useTranslation();
  const isUrgent =
    task.due !== null && task.status !== 'done' && task.due <= shiftDay(getToday(), 1);
  const onEditAssignee = task.can_assign ? onEdit : undefined;
  return (
    <RowGroup>
      <Row
        {...STATUS_APPEARANCES[task.status]}
        title={t(`tasks.statuses.${task.status}`)}
        subtitle={t('tasks.status')}
        onPress={onChooseStatus}
      />
      {task.assignee ? (
        <Row
          leading={<Avatar name={task.assignee.name} />}
          title={task.assignee.name}
          subtitle={t('tasks.assignee')}
          onPress={onEditAssignee}
        />
      ) : (
        <Row
          icon="account-outline"
          tone="neutral"
          title={t('tasks.unassigned')}
          onPress={onEditAssignee}
        />
      )}
      {task.due && (
        <Row
          icon="calendar-outline"
          title={formatDay(task.due)}
          subtitle={t('tasks.due')}
          trailing={isUrgent ? <DueDatePill day={task.due} /> : undefined}
          onPress={onEdit}
        />
      )}
    </RowGroup>
  );
}

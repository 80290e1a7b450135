import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateTask } from './hooks';
import { useAction } from '../../components';
import { showSuccess } from '../../stores/feedbackStore';

/** `moveTask(task, status)` saves a status. `movingTasks` are those being saved, in their new status. */
export function useTaskMoves() {
  const { t } = useTranslation();
  const updateTask = useUpdateTask();
  const [movingTasks, setMovingTasks] = useState([]);

  const moveAction = useAction(async (task, status) => {
    if (status === task.status) return;
    setMovingTasks((tasks) => [{ ...task, status, isMoving: true }, ...tasks]);
    try {
      await updateTask(task.id, { version: task.version, status });
    } finally {
      setMovingTasks((tasks) => tasks.filter(({ id }) => id !== task.id));
    }
    showSuccess(t('tasks.moved', { status: t(`tasks.statuses.${status}`) }));
  });

  return { movingTasks, moveTask: moveAction.run };
}

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { StatusSheet } from './components/StatusSheet';
import { TaskDocuments } from './components/TaskDocuments';
import { TaskProperties } from './components/TaskProperties';
import { useDeleteTask, useTaskQuery } from './hooks';
import { getTaskPath } from './services';
import { useTaskMoves } from './useTaskMoves';
import {
  Card,
  DeleteButton,
  DetailHeader,
  HeaderButton,
  OnlineButton,
  QueryScreen,
  Screen,
  Text,
} from '../../components';
import { useIsOnline } from '../../stores/connectionStore';
import { CommentThread } from '../comments/components/CommentThread';
import { useMarkRecordRead } from '../notifications/hooks';

function TaskHeader({ task, onEdit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const deleteTask = useDeleteTask(navigation.goBack);
  return (
    <DetailHeader
      title={t('tasks.task')}
      actions={
        <>
          {task.can_delete && (
            <DeleteButton
              label={t('tasks.delete')}
              title={t('tasks.deleteTitle')}
              message={t('tasks.deleteMessage')}
              successMessage={t('tasks.deleted')}
              onDelete={() => deleteTask(task.id)}
            />
          )}
          <HeaderButton
            icon="pencil-outline"
            label={t('tasks.edit')}
            disabled={!isOnline}
            onPress={onEdit}
          />
        </>
      }
    />
  );
}

function TaskDetails({ task, onRefresh }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const navigation = useNavigation();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { movingTasks, moveTask } = useTaskMoves();
  const [isStatusSheetOpen, setIsStatusSheetOpen] = useState(false);
  const isMoving = movingTasks.length > 0;
  const isDone = task.status === 'done';
  const isEditable = isOnline && !isMoving;
  const openForm = () => navigation.navigate('TaskForm', { id: task.id });
  useMarkRecordRead(task.id);
  return (
    <Screen
      header={<TaskHeader task={task} onEdit={openForm} />}
      onRefresh={onRefresh}
      footer={
        // Above the keyboard, the button would pass for the one that sends the comment.
        !isKeyboardVisible && (
          <OnlineButton
            variant={isDone ? 'tonal' : 'primary'}
            icon={isDone ? 'restore' : 'check'}
            label={isDone ? t('tasks.reopen') : t('tasks.markDone')}
            isLoading={isMoving}
            onPress={() => moveTask(task, isDone ? 'open' : 'done')}
          />
        )
      }
    >
      <Card>
        <Text variant="heading" role="heading" selectable>
          {task.title}
        </Text>
        {task.description ? <Text selectable>{task.description}</Text> : null}
        <Text variant="caption" tone="neutral">
          {t('tasks.createdBy', { name: task.creator.name, time: task.created_at })}
        </Text>
      </Card>
      <TaskProperties
        task={task}
        onChooseStatus={isEditable ? () => setIsStatusSheetOpen(true) : undefined}
        onEdit={isEditable ? openForm : undefined}
      />
      <TaskDocuments task={task} />
      <CommentThread parentPath={getTaskPath(task.id)} resource="tasks" />
      {isStatusSheetOpen && (
        <StatusSheet task={task} onMove={moveTask} onDismiss={() => setIsStatusSheetOpen(false)} />
      )}
    </Screen>
  );
}

export function TaskScreen({ route }) {
  const { t } = useTranslation();
  const taskQuery = useTaskQuery(route.params.id);
  return (
    <QueryScreen title={t('tasks.task')} query={taskQuery}>
      {(task) => <TaskDetails task={task} onRefresh={taskQuery.refetch} />}
    </QueryScreen>
  );
}

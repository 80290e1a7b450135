import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DueDatePill, Icon, PillRow, Text } from '../../../components';

/** The due date of an unfinished task and its comment count, followed by `children`. */
export function TaskBadges({ task, children }) {
  const { t } = useTranslation();
  return (
    <PillRow>
      {task.due && task.status !== 'done' ? <DueDatePill day={task.due} /> : null}
      {task.comment_count > 0 && (
        <View
          aria-label={t('tasks.commentCount', { count: task.comment_count })}
          style={styles.commentCount}
        >
          <Icon name="comment-outline" tone="neutral" size={15} />
          <Text variant="label" tone="neutral" isNumeric>
            {task.comment_count}
          </Text>
        </View>
      )}
      {children}
    </PillRow>
  );
}

const styles = StyleSheet.create({
  commentCount: { flexDirection: 'row', alignItems: 'center', gap: 3, marginRight: 4 },
});

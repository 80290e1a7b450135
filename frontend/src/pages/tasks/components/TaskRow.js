import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StatusButton } from './StatusButton';
import { Row, Text } from '../../../components';
import { openRoute } from '../../../navigation/navigationRef';
import { STATUS_APPEARANCES } from '../statuses';
import { TaskBadges } from './TaskBadges';

export function TaskRow({ task, onChooseStatus }) {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <StatusButton task={task} {...STATUS_APPEARANCES[task.status]} onPress={onChooseStatus} />
      <Row title={task.title} style={styles.row} onPress={() => openRoute('Task', { id: task.id })}>
        <TaskBadges task={task}>
          <Text variant="caption" tone="neutral">
            {task.assignee?.name ?? t('tasks.unassigned')}
          </Text>
        </TaskBadges>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', paddingLeft: 6 },
  row: { flex: 1, paddingLeft: 2 },
});

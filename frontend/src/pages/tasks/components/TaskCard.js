import { View } from 'react-native';

import { StatusButton } from './StatusButton';
import { TaskBadges } from './TaskBadges';
import { Avatar, Card, Text } from '../../../components';
import { createStyles } from '../../../theme';

export function TaskCard({ task, onChooseStatus, ...pressProps }) {
  const styles = useStyles();
  return (
    <View>
      <Card style={styles.card} {...pressProps}>
        <Text variant="strong" numberOfLines={5} style={styles.title}>
          {task.title}
        </Text>
        <TaskBadges task={task}>
          {task.assignee && (
            <View aria-label={task.assignee.name} style={styles.assignee}>
              <Avatar name={task.assignee.name} size={28} />
            </View>
          )}
        </TaskBadges>
      </Card>
      <StatusButton
        task={task}
        icon="dots-horizontal"
        tone="neutral"
        style={styles.statusButton}
        onPress={onChooseStatus}
      />
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  card: { gap: 8, padding: 13, borderWidth: 1, borderColor: palette.hairline },
  title: { marginRight: 30 },
  assignee: { marginLeft: 'auto' },
  statusButton: { position: 'absolute', top: 2, right: 6 },
}));

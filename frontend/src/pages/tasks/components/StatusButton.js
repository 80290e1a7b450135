import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { Icon, Touchable } from '../../../components';
import { useIsOnline } from '../../../stores/connectionStore';
import { MIN_TARGET_SIZE } from '../../../theme';

/** Opens the choice of a status for `task`. It is the alternative to dragging. */
export function StatusButton({ task, icon, tone, style, onPress }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <Touchable
      aria-label={t('tasks.changeStatusOf', { title: task.title })}
      disabled={task.isMoving || !isOnline}
      style={[styles.button, style]}
      onPress={() => onPress(task)}
    >
      {task.isMoving ? <ActivityIndicator size={18} /> : <Icon name={icon} tone={tone} size={24} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

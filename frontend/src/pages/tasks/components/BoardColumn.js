import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActivityIndicator, useTheme } from 'react-native-paper';

import { DraggableTaskCard } from './DraggableTaskCard';
import { ListCell, Text, useRefreshControl } from '../../../components';
import { createStyles, RADII, SCREEN_PADDING } from '../../../theme';
import { formatTaskCount } from '../columns';

export const COLUMN_PADDING = 10;
const FLOATING_ACTION_CLEARANCE = 56;

export function BoardColumn({ column, width, dragControl, onChooseStatus, onRefresh }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const backgroundOpacity = useTheme().dark ? 0.16 : 0.45;
  const { status, query, tasks } = column;
  const isDropTarget =
    dragControl.targetStatus === status && dragControl.drag?.task.status !== status;

  function fetchNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) query.fetchNextPage();
  }

  return (
    <View testID={`column-${status}`} style={{ width }}>
      <View
        style={[
          styles.background,
          { opacity: backgroundOpacity },
          isDropTarget && styles.dropTarget,
        ]}
      />
      <View style={styles.header}>
        <Text variant="strong" role="heading">
          {t(`tasks.statuses.${status}`)}
        </Text>
        <Text variant="label" tone="neutral" isNumeric>
          {formatTaskCount(column)}
        </Text>
      </View>
      <FlashList
        data={tasks}
        keyExtractor={(task) => task.id}
        renderItem={({ item }) => (
          <View style={styles.cell}>
            <DraggableTaskCard
              task={item}
              dragControl={dragControl}
              onChooseStatus={onChooseStatus}
            />
          </View>
        )}
        CellRendererComponent={ListCell}
        ListEmptyComponent={
          <Text variant="caption" tone="neutral" align="center" style={styles.hint}>
            {t('tasks.emptyColumn')}
          </Text>
        }
        ListFooterComponent={query.isFetchingNextPage ? <ActivityIndicator /> : null}
        onEndReached={fetchNextPage}
        refreshControl={useRefreshControl(onRefresh)}
        scrollEnabled={!dragControl.drag}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  background: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADII.card,
    backgroundColor: palette.illustration,
  },
  dropTarget: { opacity: 1, borderWidth: 2, borderColor: palette.tones.primary.foreground },
  header: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: 8,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: 14,
  },
  content: { paddingBottom: FLOATING_ACTION_CLEARANCE },
  cell: { paddingHorizontal: COLUMN_PADDING, paddingBottom: COLUMN_PADDING },
  hint: { padding: 24 },
}));

import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { ListCell } from './ListCell';
import { getContentPadding, ScreenFrame } from './ScreenFrame';
import { useHeaderOverlap } from './useHeaderOverlap';
import { useRefreshControl } from './useRefreshControl';
import { createStyles, GAP, RADII, SCREEN_PADDING } from '../../theme';
import { RowDivider } from '../display/Row';
import { SectionHeader } from '../display/SectionHeader';
import { hasQueryData, QueryFallback } from '../feedback/QueryView';

/**
 * @typedef {object} Section
 * @property {string} key
 * @property {object} [header] The props of its `SectionHeader`.
 * @property {{id: string}[]} items A section without items is left out.
 * @property {(item) => JSX.Element} renderItem
 * @property {boolean} [hasCards] Items draw their own cards. By default they are rows of one card.
 */

function flattenSection({ key, header, items, renderItem, hasCards }) {
  const cells = items.map((item, index) => ({
    key: `${key}:${item.id}`,
    type: hasCards ? 'card' : 'row',
    isFirst: index === 0,
    isLast: index === items.length - 1,
    renderContent: () => renderItem(item),
  }));
  if (!header || cells.length === 0) return cells;
  return [{ key, type: 'header', renderContent: () => <SectionHeader {...header} /> }, ...cells];
}

function Cell({ cell }) {
  const styles = useStyles();
  if (cell.type !== 'row') return <View style={styles.spacing}>{cell.renderContent()}</View>;
  return (
    <View style={cell.isLast && styles.spacing}>
      <View style={[styles.row, cell.isFirst && styles.firstRow, cell.isLast && styles.lastRow]}>
        {!cell.isFirst && <RowDivider />}
        {cell.renderContent()}
      </View>
    </View>
  );
}

/**
 * A virtualized list of `query`, with pull to refresh, paging and every state.
 * `buildSections(data)` returns its `Section`s. It also takes the props of `ScreenFrame`.
 */
export function ListScreen({ query, buildSections, listHeader, emptyState, ...frameProps }) {
  const styles = useStyles();
  const { isOverlapping, scrollProps } = useHeaderOverlap(frameProps.hasOverlap);
  const hasData = hasQueryData(query);
  const cells = hasData ? buildSections(query.data).flatMap(flattenSection) : [];

  function fetchNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) query.fetchNextPage();
  }

  return (
    <ScreenFrame {...frameProps} hasOverlap={isOverlapping}>
      <FlashList
        {...scrollProps}
        data={cells}
        keyExtractor={(cell) => cell.key}
        getItemType={(cell) => cell.type}
        renderItem={({ item }) => <Cell cell={item} />}
        CellRendererComponent={ListCell}
        ListHeaderComponent={
          listHeader ? <View style={styles.listHeader}>{listHeader}</View> : null
        }
        ListEmptyComponent={hasData ? emptyState : <QueryFallback query={query} />}
        ListFooterComponent={query.isFetchingNextPage ? <ActivityIndicator /> : null}
        onEndReached={fetchNextPage}
        refreshControl={useRefreshControl(query.refetch)}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{
          paddingHorizontal: SCREEN_PADDING,
          ...getContentPadding(frameProps),
        }}
      />
    </ScreenFrame>
  );
}

const useStyles = createStyles((palette) => ({
  listHeader: { gap: GAP, paddingBottom: GAP },
  spacing: { paddingBottom: GAP },
  row: { backgroundColor: palette.card },
  firstRow: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastRow: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
}));

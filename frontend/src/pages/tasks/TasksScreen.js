import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { buildColumns, combineColumnQueries, formatTaskCount } from './columns';
import { StatusSheet } from './components/StatusSheet';
import { TaskBoard } from './components/TaskBoard';
import { TaskRow } from './components/TaskRow';
import { useTaskQueries } from './hooks';
import { useTaskMoves } from './useTaskMoves';
import {
  EmptyState,
  FilterPills,
  HeaderButton,
  ListScreen,
  NoMatchState,
  OnlineButton,
  QueryView,
  ScreenFrame,
  SearchBar,
} from '../../components';
import { ModuleHeader } from '../../navigation/ModuleHeader';
import { CONTENT_COLUMN, GAP, SCREEN_PADDING } from '../../theme';
import { useDebouncedValue } from '../../utils/useDebouncedValue';

const FILTERS = ['all', 'mine', 'created', 'overdue'];

function NoTasksState({ filter, createButton }) {
  const { t } = useTranslation();
  const icon = 'checkbox-marked-circle-outline';
  if (filter !== 'all') {
    return (
      <EmptyState
        icon={icon}
        title={t(`tasks.noMatch.${filter}`)}
        message={t('tasks.noMatchMessage')}
      />
    );
  }
  return (
    <EmptyState icon={icon} title={t('tasks.emptyTitle')} message={t('tasks.emptyMessage')}>
      {createButton}
    </EmptyState>
  );
}

export function TasksScreen({ navigation, route }) {
  const { t } = useTranslation();
  const filter = route.params?.filter ?? 'all';
  const [isBoard, setIsBoard] = useState(false);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [searchText, setSearchText] = useState('');
  const [taskToMove, setTaskToMove] = useState(null);
  const search = useDebouncedValue(searchText.trim());
  const { movingTasks, moveTask } = useTaskMoves();
  const columns = buildColumns(useTaskQueries({ filter, search }), movingTasks);
  const query = combineColumnQueries(columns);
  const hasTasks = Boolean(query.data) && columns.some((column) => column.tasks.length > 0);
  const isFirstUse = Boolean(query.data) && !hasTasks && filter === 'all' && !search;

  function toggleSearch() {
    setIsSearchOpen(!isSearchOpen);
    setSearchText('');
  }

  function buildSection(column) {
    return {
      key: column.status,
      header: { title: t(`tasks.statuses.${column.status}`), caption: formatTaskCount(column) },
      items: column.tasks,
      renderItem: (task) => <TaskRow task={task} onChooseStatus={setTaskToMove} />,
    };
  }

  const header = (
    <ModuleHeader
      title={t('menu.Tasks')}
      actions={
        <>
          <HeaderButton
            icon={isSearchOpen ? 'close' : 'magnify'}
            label={isSearchOpen ? t('tasks.closeSearch') : t('common.search')}
            onPress={toggleSearch}
          />
          <HeaderButton
            icon={isBoard ? 'format-list-bulleted' : 'view-column-outline'}
            label={isBoard ? t('tasks.showList') : t('tasks.showBoard')}
            onPress={() => setIsBoard(!isBoard)}
          />
        </>
      }
    />
  );
  const controls = (
    <>
      {isSearchOpen && (
        <SearchBar
          autoFocus
          placeholder={t('tasks.search')}
          value={searchText}
          onChange={setSearchText}
        />
      )}
      <FilterPills
        options={FILTERS.map((value) => ({ value, label: t(`tasks.filters.${value}`) }))}
        value={filter}
        onChange={(value) => navigation.setParams({ filter: value })}
      />
    </>
  );
  const createButton = (
    <OnlineButton
      icon="plus"
      label={t('tasks.new')}
      onPress={() => navigation.navigate('TaskForm')}
    />
  );
  const emptyState = search ? (
    <NoMatchState />
  ) : (
    <NoTasksState filter={filter} createButton={createButton} />
  );
  const frameProps = {
    header,
    floatingAction: !isFirstUse && !isSearchOpen && !query.isLoadingError && createButton,
  };

  return (
    <>
      {isBoard ? (
        <ScreenFrame isFullWidth {...frameProps}>
          <View style={styles.boardControls}>{controls}</View>
          {hasTasks ? (
            <TaskBoard
              columns={columns}
              onMove={moveTask}
              onChooseStatus={setTaskToMove}
              onRefresh={query.refetch}
            />
          ) : (
            <ScrollView contentContainerStyle={styles.boardFallback}>
              <QueryView query={query}>{() => emptyState}</QueryView>
            </ScrollView>
          )}
        </ScreenFrame>
      ) : (
        <ListScreen
          {...frameProps}
          query={query}
          buildSections={(loadedColumns) => loadedColumns.map(buildSection)}
          listHeader={controls}
          emptyState={emptyState}
        />
      )}
      {taskToMove && (
        <StatusSheet task={taskToMove} onMove={moveTask} onDismiss={() => setTaskToMove(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  boardControls: {
    ...CONTENT_COLUMN,
    gap: GAP,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: 14,
    paddingBottom: GAP,
  },
  boardFallback: { paddingHorizontal: SCREEN_PADDING },
});

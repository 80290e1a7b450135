import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderButton, ListScreen, NoMatchState, SearchBar, Text } from '../../components';
import { AddEntryButton } from './components/AddEntryButton';
import { CashBookMenu } from './components/CashBookMenu';
import { EmptyMonthState, NoCashBookState } from './components/emptyStates';
import { EntryFilterPills } from './components/EntryFilterPills';
import { EntryRow } from './components/EntryRow';
import { MonthCard } from './components/MonthCard';
import { useAllCashBooksQuery, useCashEntriesQuery, useCashMonthQuery } from './hooks';
import { ModuleHeader } from '../../navigation/ModuleHeader';
import { openRoute } from '../../navigation/navigationRef';
import { formatDayTitle } from '../../utils/dateFormats';
import { getMonth, getMonthEnd, shiftMonth } from '../../utils/dates';
import { useDebouncedValue } from '../../utils/useDebouncedValue';
import { useToday } from '../../utils/useToday';

const SEARCH_MONTH_COUNT = 12;

/** Returns the chosen book, or else the first with an entry that matches `filter`, or the first. */
function selectBook(books, cashMonth, { cash_book_id: chosenId, filter }) {
  const matchingFigures = cashMonth?.books.find((figures) => figures[`${filter}_count`] > 0);
  const bookId = chosenId ?? matchingFigures?.cash_book_id;
  return (
    books.find(({ id }) => id === bookId) ?? books.find((book) => !book.is_archived) ?? books[0]
  );
}

/** `route.params` may hold a `month`, a `filter` and a `cash_book_id`. */
export function CashBookScreen({ navigation, route: { params = {} } }) {
  const { t } = useTranslation();
  const today = useToday();
  const { month = getMonth(today), filter } = params;
  // Null while the search bar is hidden.
  const [searchText, setSearchText] = useState(null);
  const isSearching = searchText !== null;
  const search = useDebouncedValue(searchText?.trim());
  const firstSearchMonth = shiftMonth(month, 1 - SEARCH_MONTH_COUNT);

  const booksQuery = useAllCashBooksQuery();
  const monthQuery = useCashMonthQuery(month);
  const books = booksQuery.data ?? [];
  const cashMonth = monthQuery.data;
  const book = selectBook(books, cashMonth, params);
  const figures = cashMonth?.books.find((item) => item.cash_book_id === book?.id);
  const entriesQuery = useCashEntriesQuery({
    cash_book_id: book?.id,
    ...(search
      ? { search, from: `${firstSearchMonth}-01`, to: getMonthEnd(month) }
      : { month, filter }),
  });

  const setParams = (newParams) => navigation.setParams({ cash_book_id: book.id, ...newParams });
  const refetch = () =>
    Promise.all([booksQuery, monthQuery, entriesQuery].map((query) => query.refetch()));

  function openEntry({ id }) {
    openRoute('CashEntry', { id, shouldReturnAfterReview: filter === 'unreviewed' });
  }

  function buildSections(entries) {
    return [...new Set(entries.map((entry) => entry.date))].map((day) => ({
      key: day,
      header: {
        title: day === today ? t('common.today') : formatDayTitle(day, 'long'),
        caption: search && day.slice(0, 4),
      },
      items: entries.filter((entry) => entry.date === day),
      renderItem: (entry) => <EntryRow entry={entry} onPress={() => openEntry(entry)} />,
    }));
  }

  if (!book) {
    return (
      <ListScreen
        header={<ModuleHeader title={t('menu.CashBook')} />}
        query={booksQuery}
        buildSections={() => []}
        emptyState={<NoCashBookState />}
      />
    );
  }

  const headerActions = (
    <>
      <HeaderButton
        icon={isSearching ? 'close' : 'magnify'}
        label={isSearching ? t('cash.closeSearch') : t('common.search')}
        onPress={() => setSearchText(isSearching ? null : '')}
      />
      <CashBookMenu
        book={book}
        month={month}
        cashMonth={cashMonth}
        onCounted={() => setParams({ month: getMonth(today), filter: undefined })}
      />
    </>
  );
  const searchHeader = (
    <>
      <SearchBar
        autoFocus
        placeholder={t('cash.search')}
        value={searchText}
        onChange={setSearchText}
      />
      <Text variant="caption" tone="neutral" align="center">
        {t('cash.searchPeriod', { first: firstSearchMonth, last: month })}
      </Text>
    </>
  );
  const monthHeader = (
    <>
      <MonthCard books={books} book={book} month={month} figures={figures} onChange={setParams} />
      <EntryFilterPills
        figures={figures}
        filter={filter}
        onChange={(newFilter) => setParams({ filter: newFilter })}
      />
    </>
  );

  return (
    <ListScreen
      hasOverlap={!isSearching}
      header={<ModuleHeader title={t('menu.CashBook')} actions={headerActions} />}
      query={{ ...entriesQuery, refetch }}
      buildSections={buildSections}
      listHeader={isSearching ? searchHeader : monthHeader}
      floatingAction={
        !book.is_archived &&
        !entriesQuery.isLoadingError &&
        !isSearching && (
          <AddEntryButton book={book} month={month} isMonthClosed={Boolean(cashMonth?.close)} />
        )
      }
      emptyState={
        search ? <NoMatchState /> : <EmptyMonthState book={book} month={month} filter={filter} />
      }
    />
  );
}

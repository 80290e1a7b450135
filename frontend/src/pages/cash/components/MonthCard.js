import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LargeAmount } from './LargeAmount';
import { MonthLockNotice } from './MonthLockNotice';
import { Card, MonthSwitcher, OptionSheet, StatStrip, Text, TextLink } from '../../../components';
import { formatMonth } from '../../../utils/dateFormats';
import { getMonth, getMonthEnd, getToday } from '../../../utils/dates';
import { formatAmount, formatFrancs } from '../../../utils/money';
import { joinParts } from '../../../utils/text';
import { CASH_BOOK_LIST } from '../cashBookList';
import { buildMonthStats } from '../formatting';

const UNKNOWN_AMOUNT = '–';

function buildUnknownStats() {
  const stats = buildMonthStats({ opening_balance: 0, income: 0, expenses: 0 });
  return stats.map(({ label }) => ({ label, value: UNKNOWN_AMOUNT }));
}

function BookSwitcher({ books, book, onSelect }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const options = books.map(({ id, name, balance, is_archived: isArchived }) => ({
    value: id,
    label: name,
    icon: CASH_BOOK_LIST.icon,
    description: isArchived ? t('accounting.archived') : formatFrancs(balance),
  }));

  function selectBook(bookId) {
    setIsOpen(false);
    onSelect(bookId);
  }

  return (
    <>
      <TextLink icon="swap-horizontal" label={book.name} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title={t('cashBooks.title')}
          options={options}
          selectedValues={[book.id]}
          onSelect={selectBook}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** `figures` is undefined until it has loaded. `onChange` receives a `month` or a `cash_book_id`. */
export function MonthCard({ books, book, month, figures, onChange }) {
  const { t } = useTranslation();
  const hasOtherBooks = books.length > 1;
  const isPastMonth = month < getMonth(getToday());
  const balanceLabel = isPastMonth ? t('cash.closingBalance') : t('cash.balance');
  return (
    <Card>
      <MonthSwitcher
        month={month}
        title={joinParts(formatMonth(month), !hasOtherBooks && book.name)}
        hasNext={isPastMonth || getMonthEnd(month) < book.last_entry_date}
        onChange={(newMonth) => onChange({ month: newMonth })}
      />
      <View>
        <View style={styles.caption}>
          <Text variant="label" tone="neutral">
            {balanceLabel}
          </Text>
          {hasOtherBooks && (
            <BookSwitcher
              books={books}
              book={book}
              onSelect={(bookId) => onChange({ cash_book_id: bookId })}
            />
          )}
        </View>
        <LargeAmount
          label={balanceLabel}
          text={figures ? formatAmount(figures.closing_balance) : UNKNOWN_AMOUNT}
        />
      </View>
      <StatStrip stats={figures ? buildMonthStats(figures) : buildUnknownStats()} />
      <MonthLockNotice month={month} />
    </Card>
  );
}

const styles = StyleSheet.create({
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 8,
  },
});

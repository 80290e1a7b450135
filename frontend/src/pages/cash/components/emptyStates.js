import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OpeningBalanceSheet } from './OpeningBalanceSheet';
import { EmptyState, TextLink } from '../../../components';

export function NoCashBookState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cash-register"
      title={t('cashBooks.emptyTitle')}
      message={t('cashBooks.emptyMessage')}
    />
  );
}

export function EmptyMonthState({ book, month, filter }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isNewBook = !book.opening_date && !book.last_entry_date && !book.is_archived;
  const state = filter ?? (isNewBook ? 'book' : 'month');
  return (
    <View style={styles.belowCard}>
      <EmptyState
        icon={filter ? 'check-all' : 'wallet-outline'}
        title={t(`cash.empty.${state}.title`)}
        message={t(`cash.empty.${state}.message`, { month })}
      >
        {state === 'book' && (
          <TextLink label={t('cash.openingBalance.enter')} onPress={() => setIsSheetOpen(true)} />
        )}
      </EmptyState>
      {isSheetOpen && <OpeningBalanceSheet book={book} onDismiss={() => setIsSheetOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  belowCard: { marginTop: -40 },
});

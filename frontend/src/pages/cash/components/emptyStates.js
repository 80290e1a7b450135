import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { OpeningBalanceSheet } from './OpeningBalanceSheet';
import { Card, EmptyState, OnlineButton, Row } from '../../../components';

// In a shorter window, the illustration would push the text behind the floating button.
const MIN_ILLUSTRATION_WINDOW_HEIGHT = 780;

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
  const hasIllustration = useWindowDimensions().height >= MIN_ILLUSTRATION_WINDOW_HEIGHT;
  const isNewBook = !book.opening_date && !book.last_entry_date && !book.is_archived;
  const state = filter ?? (isNewBook ? 'book' : 'month');
  const icon = filter ? 'check-all' : 'wallet-outline';
  const title = t(`cash.empty.${state}.title`);
  const message = t(`cash.empty.${state}.message`, { month });
  const action = state === 'book' && (
    <OnlineButton label={t('cash.openingBalance.enter')} onPress={() => setIsSheetOpen(true)} />
  );
  return (
    <>
      {hasIllustration ? (
        <View style={styles.belowCard}>
          <EmptyState icon={icon} title={title} message={message}>
            {action}
          </EmptyState>
        </View>
      ) : (
        <Card>
          <Row isFlush icon={icon} title={title} subtitle={message} />
          {action}
        </Card>
      )}
      {isSheetOpen && <OpeningBalanceSheet book={book} onDismiss={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  belowCard: { marginTop: -40 },
});

import { useTranslation } from 'react-i18next';

import { CommentSheet } from '../../../components';
import { useReopenMonth } from '../hooks';

export function ReopenMonthSheet({ month, onDismiss }) {
  const { t } = useTranslation();
  const reopenMonth = useReopenMonth();
  return (
    <CommentSheet
      title={t('cash.month.reopen')}
      message={t('cash.month.reopenMessage', { month })}
      submitLabel={t('cash.month.reopen')}
      successMessage={t('cash.month.reopened')}
      onSubmit={(comment) => reopenMonth(month, comment)}
      onDismiss={onDismiss}
    />
  );
}

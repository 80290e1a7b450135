import { useTranslation } from 'react-i18next';

import { useCloseMonth } from './hooks';
import { useAction } from '../../components';
import { getMonth, getToday } from '../../utils/dates';

/** Closes `month` after a confirmation that names what is still open. */
export function useCloseMonthAction(month, { missingReceiptCount, missingDayCount }) {
  const { t } = useTranslation();
  const closeMonth = useCloseMonth();
  const isCurrentMonth = month === getMonth(getToday());
  const messages = [
    isCurrentMonth && t('cash.month.closeEarly'),
    t('cash.month.closeMessage'),
    missingDayCount > 0 && t('cash.month.missingDays', { count: missingDayCount }),
    missingReceiptCount > 0 && t('cash.month.missingReceipts', { count: missingReceiptCount }),
  ];
  return useAction(() => closeMonth(month), {
    confirmation: {
      title: t('cash.month.closeTitle', { month }),
      message: messages.filter(Boolean).join('\n\n'),
      confirmLabel: t('cash.month.close'),
      isDestructive: isCurrentMonth,
    },
    successMessage: t('cash.month.closed'),
  });
}

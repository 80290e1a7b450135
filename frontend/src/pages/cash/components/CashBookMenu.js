import { useTranslation } from 'react-i18next';

import { CountSheet } from './CountSheet';
import { OpeningBalanceSheet } from './OpeningBalanceSheet';
import { usePermission } from '../../../api/memberships';
import { HeaderMenu, useAction } from '../../../components';
import { openRoute } from '../../../navigation/navigationRef';
import { useIsOnline } from '../../../stores/connectionStore';
import { formatMonth } from '../../../utils/dateFormats';
import { getMonth, getToday } from '../../../utils/dates';
import { joinParts } from '../../../utils/text';
import { ReopenMonthSheet } from '../../accounting/components/ReopenMonthSheet';
import { useCloseMonthAction } from '../../accounting/useCloseMonthAction';
import { useShareMonthPdf } from '../hooks';

/** Returns the menu action that closes or reopens the month, if the user may do either. */
function useMonthLockAction(month, cashMonth) {
  const { t } = useTranslation();
  const isAdmin = usePermission('manage_entity');
  const canManage = usePermission('manage_accounting');
  const currentMonth = getMonth(getToday());
  const missingReceiptCount = cashMonth?.books.reduce(
    (count, figures) => count + figures.missing_receipt_count,
    0,
  );
  const closeAction = useCloseMonthAction(month, { missingReceiptCount });

  if (cashMonth?.is_last_closed && isAdmin) {
    return {
      value: 'reopen',
      icon: 'lock-open-outline',
      label: t('cash.month.reopen'),
      renderSheet: (onDismiss) => <ReopenMonthSheet month={month} onDismiss={onDismiss} />,
    };
  }
  const canClose = month < currentMonth ? canManage : month === currentMonth && isAdmin;
  if (!cashMonth || cashMonth.close || !canClose) return null;
  return {
    value: 'close',
    icon: 'lock-outline',
    label: t('cash.month.close'),
    run: closeAction.run,
  };
}

export function CashBookMenu({ book, month, cashMonth, onCounted }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const canManage = usePermission('manage_accounting');
  const pdfAction = useAction(useShareMonthPdf());
  const monthLockAction = useMonthLockAction(month, cashMonth);
  const canSetOpeningBalance = !book.is_archived && (canManage || !book.opening_date);
  const actions = [
    !book.is_archived && {
      value: 'count',
      icon: 'scale-balance',
      label: t('cash.count.title'),
      description: book.last_count_date && t('cash.count.last', { date: book.last_count_date }),
      renderSheet: (onDismiss) => (
        <CountSheet book={book} onSaved={onCounted} onDismiss={onDismiss} />
      ),
    },
    {
      value: 'pdf',
      icon: 'file-pdf-box',
      label: t('common.exportPdf'),
      run: () => pdfAction.run(book, month),
    },
    monthLockAction,
    canSetOpeningBalance && {
      value: 'opening',
      icon: 'flag-outline',
      label: t('cash.openingBalance.title'),
      renderSheet: (onDismiss) => <OpeningBalanceSheet book={book} onDismiss={onDismiss} />,
    },
    canManage && {
      value: 'books',
      icon: 'cash-register',
      label: t('cashBooks.manage'),
      run: () => openRoute('CashBooks'),
    },
  ];
  return (
    <HeaderMenu
      title={joinParts(formatMonth(month), book.name)}
      actions={actions.map((action) => action && { ...action, disabled: !isOnline })}
    />
  );
}

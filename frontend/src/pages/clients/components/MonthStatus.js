import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePermission } from '../../../api/memberships';
import { Notice, OnlineButton, ProgressBar, Text } from '../../../components';
import { ReopenMonthSheet } from '../../accounting/components/ReopenMonthSheet';
import { useCloseMonthAction } from '../../accounting/useCloseMonthAction';
import { describeMonthClose } from '../../cash/formatting';
import { useCashMonthQuery } from '../../cash/hooks';

function ReopenButton({ month }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isLastClosed = useCashMonthQuery(month).data?.is_last_closed;
  if (!isLastClosed) return null;
  return (
    <>
      <OnlineButton
        variant="neutral"
        icon="lock-open-outline"
        label={t('cash.month.reopen')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <ReopenMonthSheet month={month} onDismiss={() => setIsSheetOpen(false)} />}
    </>
  );
}

/** The progress of the checklist, and the button that closes or reopens `month`. */
export function MonthStatus({ checklist: { items, close, can_close: canClose }, month }) {
  const { t } = useTranslation();
  const isAdmin = usePermission('manage_entity');
  const getCount = (kind) => items.find((item) => item.kind === kind)?.count;
  const closeAction = useCloseMonthAction(month, {
    missingReceiptCount: getCount('receipts_missing'),
    missingDayCount: getCount('revenue_days_missing'),
  });
  const doneCount = items.filter((item) => item.count === 0).length;
  return (
    <>
      <ProgressBar fraction={doneCount / items.length} />
      <Text variant="caption" tone="neutral" align="center">
        {t('clients.checklistProgress', { doneCount, itemCount: items.length })}
      </Text>
      {close && <Notice tone="success" icon="lock-outline" message={describeMonthClose(close)} />}
      {close && isAdmin && <ReopenButton month={month} />}
      {canClose && (
        <OnlineButton
          variant={doneCount === items.length ? 'primary' : 'tonal'}
          icon="lock-outline"
          label={t('cash.month.close')}
          isLoading={closeAction.isRunning}
          onPress={closeAction.run}
        />
      )}
    </>
  );
}

import { useTranslation } from 'react-i18next';

import { LargeAmount } from './LargeAmount';
import { MonthLockNotice } from './MonthLockNotice';
import { usePermission } from '../../../api/memberships';
import { Card, Notice, StatStrip, Text, useAction } from '../../../components';
import { formatDay } from '../../../utils/dateFormats';
import { getMonth } from '../../../utils/dates';
import { formatAmount, formatSignedAmount } from '../../../utils/money';
import { joinParts } from '../../../utils/text';
import { describeEntryKind, getAmountTone, getEntryTitle } from '../formatting';
import { useCorrectCashCount } from '../hooks';

function OutdatedCountNotice({ entry }) {
  const { t } = useTranslation();
  const canCorrect = usePermission('manage_accounting') && !entry.month_locked;
  const correction = useAction(useCorrectCashCount(), {
    successMessage: t('cash.count.corrected'),
  });
  const action = canCorrect && {
    label: t('cash.count.correct'),
    isLoading: correction.isRunning,
    disabled: correction.isDisabled,
    onPress: () => correction.run(entry.id),
  };
  return <Notice message={t('cash.count.outdated')} action={action} />;
}

export function EntrySummary({ entry }) {
  const { t } = useTranslation();
  const isCount = entry.source === 'count';
  const label = isCount ? t('cash.count.difference') : t(`cash.directions.${entry.direction}`);
  const isRounded = entry.cash_amount.replace('-', '') !== entry.amount;
  const stats = [
    { label: t('cash.date'), value: formatDay(entry.date) },
    isRounded && { label: t('cash.exactAmount'), value: formatAmount(entry.amount) },
    entry.balance && { label: t('cash.balanceAfter'), value: formatAmount(entry.balance) },
  ];
  return (
    <Card>
      <Text variant="section" align="center">
        {getEntryTitle(entry)}
      </Text>
      <LargeAmount
        label={label}
        text={formatSignedAmount(entry.cash_amount)}
        tone={entry.voided_at ? 'neutral' : getAmountTone(entry.cash_amount)}
      />
      <Text variant="label" tone="neutral" align="center">
        {joinParts(label, describeEntryKind(entry))}
      </Text>
      <StatStrip stats={stats.filter(Boolean)} />
      {entry.voided_at && (
        <Notice
          tone="error"
          icon="cancel"
          message={joinParts(t('cash.voided'), entry.void_reason)}
        />
      )}
      {isCount && entry.balance && entry.balance !== entry.counted_amount && (
        <OutdatedCountNotice entry={entry} />
      )}
      {entry.month_locked && <MonthLockNotice month={getMonth(entry.date)} />}
    </Card>
  );
}

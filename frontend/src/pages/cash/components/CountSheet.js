import { Decimal } from 'decimal.js';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AmountField, FormSheet, StatStrip } from '../../../components';
import { formatAmount, formatSignedAmount, parseAmount } from '../../../utils/money';
import { useClientId } from '../../../utils/useClientId';
import { useCreateCashCount } from '../hooks';

const SMALLEST_COIN = '0.05';

function CountStats({ bookBalance }) {
  const { t } = useTranslation();
  const countedAmount = parseAmount(useWatch({ name: 'counted_amount' }));
  const difference =
    countedAmount && new Decimal(countedAmount).toNearest(SMALLEST_COIN).minus(bookBalance);
  const stats = [
    { label: t('cash.count.bookBalance'), value: formatAmount(bookBalance) },
    {
      label: t('cash.count.difference'),
      value: difference ? formatSignedAmount(difference) : '–',
      tone: difference && (difference.isZero() ? 'success' : 'warning'),
    },
  ];
  return <StatStrip stats={stats} />;
}

export function CountSheet({ book, onSaved, onDismiss }) {
  const { t } = useTranslation();
  const id = useClientId();
  const createCashCount = useCreateCashCount();
  const form = useForm({ defaultValues: { counted_amount: '' } });
  return (
    <FormSheet
      form={form}
      title={t('cash.count.title')}
      message={t('cash.count.message')}
      submitLabel={t('cash.count.save')}
      successMessage={t('cash.count.saved')}
      onSubmit={(values) =>
        createCashCount(book.id, { id, counted_amount: parseAmount(values.counted_amount) }).then(
          onSaved,
        )
      }
      onDismiss={onDismiss}
    >
      <AmountField name="counted_amount" label={t('cash.count.amount')} autoFocus isRequired />
      <CountStats bookBalance={book.balance} />
    </FormSheet>
  );
}

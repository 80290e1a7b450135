import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AmountField, DateField, FormSheet } from '../../../components';
import { getToday } from '../../../utils/dates';
import { parseAmount } from '../../../utils/money';
import { useSetOpeningBalance } from '../hooks';

/** `date` replaces the book's opening date as the initial value. */
export function OpeningBalanceSheet({ book, date, onSaved, onDismiss }) {
  const { t } = useTranslation();
  const setOpeningBalance = useSetOpeningBalance();
  const form = useForm({
    defaultValues: {
      amount: book.opening_date ? book.opening_balance : '',
      date: date ?? book.opening_date ?? getToday(),
    },
  });

  async function saveBalance(values) {
    await setOpeningBalance(book.id, { ...values, amount: parseAmount(values.amount) });
    onSaved?.();
  }

  return (
    <FormSheet
      form={form}
      title={t('cash.openingBalance.title')}
      message={t('cash.openingBalance.message')}
      successMessage={t('cash.openingBalance.saved')}
      errorFields={{ month_closed: 'date', negative_balance: 'amount' }}
      onSubmit={saveBalance}
      onDismiss={onDismiss}
    >
      <AmountField name="amount" label={t('cash.openingBalance.amount')} autoFocus isRequired />
      <DateField name="date" label={t('cash.date')} icon="calendar-outline" />
    </FormSheet>
  );
}

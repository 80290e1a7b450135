import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatNumberAndDate } from './formatting';
import { useTransitionInvoice } from './hooks';
import {
  Avatar,
  Card,
  DateField,
  FormScreen,
  Row,
  RowGroup,
  RowValue,
  SelectField,
} from '../../components';
import { getToday } from '../../utils/dates';
import { formatAmount, formatFrancs } from '../../utils/money';
import { useCashBooksQuery } from '../cash/hooks';

const ERROR_FIELDS = {
  month_closed: 'payment_date',
  date: 'payment_date',
  negative_balance: 'cash_book_id',
};

export function InvoicePaymentScreen({ route }) {
  const { t } = useTranslation();
  const [unpaidInvoices, setUnpaidInvoices] = useState(route.params.invoices);
  const transitionInvoice = useTransitionInvoice();
  const cashBooks = useCashBooksQuery().data ?? [];
  const form = useForm({ defaultValues: { payment_date: getToday(), cash_book_id: null } });
  const sourceOptions = [
    { value: null, label: t('creditors.bank'), icon: 'bank-outline' },
    ...cashBooks.map((cashBook) => ({
      value: cashBook.id,
      label: cashBook.name,
      description: formatFrancs(cashBook.balance),
      icon: 'cash-register',
    })),
  ];

  async function payInvoices(values) {
    for (const [index, invoice] of unpaidInvoices.entries()) {
      // After an error, a retry continues with the invoice that failed.
      setUnpaidInvoices(unpaidInvoices.slice(index));
      await transitionInvoice(invoice, 'pay', values);
    }
  }

  return (
    <FormScreen
      form={form}
      title={t('creditors.markPaid')}
      submitLabel={t('creditors.savePayment')}
      successMessage={t('creditors.paymentSaved')}
      errorFields={ERROR_FIELDS}
      onSubmit={payInvoices}
    >
      <RowGroup>
        {unpaidInvoices.map((invoice) => (
          <Row
            key={invoice.id}
            leading={<Avatar name={invoice.supplier} />}
            title={invoice.supplier}
            subtitle={formatNumberAndDate(invoice.invoice_no, invoice.invoice_date)}
            trailing={<RowValue value={formatAmount(invoice.amount)} />}
          />
        ))}
      </RowGroup>
      <Card>
        <DateField name="payment_date" label={t('creditors.paymentDate')} icon="calendar-outline" />
        <SelectField
          name="cash_book_id"
          label={t('creditors.paidFrom')}
          options={sourceOptions}
          hint={t('creditors.paymentHint')}
        />
      </Card>
    </FormScreen>
  );
}

import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  AmountField,
  Card,
  DateField,
  FieldRow,
  SegmentedField,
  SelectField,
  TextField,
} from '../../../components';
import { getToday } from '../../../utils/dates';
import { CategoryField } from '../../accounting/components/CategoryField';

/** With more than one of `selectableBooks`, it also asks for the cash book. */
export function EntryFields({ selectableBooks, getWarning }) {
  const { t } = useTranslation();
  const isFutureDate = useWatch({ name: 'date' }) > getToday();
  const directions = ['out', 'in'].map((value) => ({
    value,
    label: t(`cash.directions.${value}`),
  }));
  return (
    <Card>
      <SegmentedField name="direction" label={t('cash.direction')} options={directions} />
      <FieldRow>
        <AmountField
          name="amount"
          label={t('cash.amount')}
          warning={getWarning('amount')}
          isRequired
        />
        <DateField
          name="date"
          label={t('cash.date')}
          warning={isFutureDate ? t('cash.form.futureDate') : getWarning('date')}
        />
      </FieldRow>
      <TextField
        name="description"
        label={t('cash.description')}
        warning={getWarning('description')}
        maxLength={200}
        isRequired
      />
      <CategoryField warning={getWarning('category_id')} />
      {selectableBooks.length > 1 && (
        <SelectField
          name="cash_book_id"
          label={t('cashBooks.field')}
          options={selectableBooks.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
    </Card>
  );
}

import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField, FormSheet, SwitchField, TextField } from '../../../components';
import { useSetHoliday } from '../hooks';

export function NewHolidaySheet({ canton, year, onDismiss }) {
  const { t } = useTranslation();
  const setHoliday = useSetHoliday();
  const form = useForm({ defaultValues: { name: '', date: null, is_yearly: false } });
  return (
    <FormSheet
      form={form}
      title={t('holidays.new')}
      submitLabel={t('common.add')}
      successMessage={t('common.saved')}
      onSubmit={(values) => setHoliday({ ...values, canton, is_observed: true })}
      onDismiss={onDismiss}
    >
      <TextField name="name" label={t('common.name')} isRequired />
      <DateField
        name="date"
        label={t('holidays.date')}
        icon="calendar-outline"
        initialValue={`${year}-01-01`}
        isRequired
      />
      <SwitchField name="is_yearly" label={t('holidays.isYearly')} />
    </FormSheet>
  );
}

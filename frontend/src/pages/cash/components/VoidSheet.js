import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CountCorrectionField } from './CountCorrectionField';
import { FormSheet, TextField } from '../../../components';
import { isBeforeLastCount } from '../entryForm';
import { useVoidCashEntry } from '../hooks';

export function VoidSheet({ entry, book, onDismiss }) {
  const { t } = useTranslation();
  const voidCashEntry = useVoidCashEntry();
  const affectsCount = isBeforeLastCount(book, entry);
  const form = useForm({ defaultValues: { comment: '', correct_count: affectsCount } });
  return (
    <FormSheet
      form={form}
      title={t('cash.void.title')}
      message={t('cash.void.message')}
      submitLabel={t('cash.void.title')}
      submitVariant="danger"
      successMessage={t('cash.void.success')}
      onSubmit={(values) => voidCashEntry(entry.id, values)}
      onDismiss={onDismiss}
    >
      <TextField name="comment" label={t('cash.void.reason')} autoFocus isRequired />
      {affectsCount && <CountCorrectionField />}
    </FormSheet>
  );
}

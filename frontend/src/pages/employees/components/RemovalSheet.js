import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EndDateField } from './EndDateField';
import { FormSheet } from '../../../components';
import { navigationRef } from '../../../navigation/navigationRef';
import { getToday } from '../../../utils/dates';
import { useRemoveEmployee } from '../hooks';

/** Sets the end date of `employee`, or moves it. */
export function RemovalSheet({ employee, onDismiss }) {
  const { t } = useTranslation();
  const removeEmployee = useRemoveEmployee();
  const form = useForm({ defaultValues: { end_date: employee.end_date ?? getToday() } });
  const labelProps = employee.end_date
    ? { title: employee.name }
    : {
        title: t('leavers.title', { name: employee.name }),
        submitLabel: t('leavers.removeEmployee'),
        submitVariant: 'danger',
      };

  async function submitRemoval(removal) {
    const { end_date: endDate } = await removeEmployee(employee.id, removal);
    // The server deletes an employee who never started, so their screen has nothing to show.
    if (!endDate && navigationRef.canGoBack()) navigationRef.goBack();
  }

  return (
    <FormSheet
      form={form}
      message={t('leavers.message')}
      successMessage={t('leavers.saved')}
      onSubmit={submitRemoval}
      onDismiss={onDismiss}
      {...labelProps}
    >
      <EndDateField
        name="end_date"
        label={t('leavers.endDate')}
        hasAccess={employee.status !== 'removed'}
      />
    </FormSheet>
  );
}

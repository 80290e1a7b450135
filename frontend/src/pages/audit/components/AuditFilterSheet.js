import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField, FormSheet, SelectField } from '../../../components';
import { useMembersQuery } from '../../entities/hooks';

export const EMPTY_FILTERS = { actor_id: null, from: null, to: null };

export function AuditFilterSheet({ filters, onChange, onDismiss }) {
  const { t } = useTranslation();
  const members = useMembersQuery().data ?? [];
  const form = useForm({ defaultValues: filters });
  const validateEnd = (to, { from }) =>
    !to || !from || to >= from || t('fieldErrors.date_too_early', { date: from });

  return (
    <FormSheet
      form={form}
      title={t('auditLog.filter')}
      submitLabel={t('auditLog.applyFilter')}
      canSubmitOffline
      onSubmit={onChange}
      onDismiss={onDismiss}
    >
      <SelectField
        name="actor_id"
        label={t('auditLog.person')}
        options={[
          { value: null, label: t('auditLog.everyone') },
          ...members.map((member) => ({ value: member.user_id, label: member.name })),
        ]}
      />
      <DateField name="from" label={t('auditLog.from')} icon="calendar-outline" isClearable />
      <DateField
        name="to"
        label={t('auditLog.to')}
        icon="calendar-outline"
        isClearable
        validate={validateEnd}
      />
    </FormSheet>
  );
}

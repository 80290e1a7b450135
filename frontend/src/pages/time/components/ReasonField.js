import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, FilterPills, TextField } from '../../../components';

const COMMON_REASONS = ['forgot', 'offSite', 'correction', 'noPhone'];

export function ReasonField() {
  const { t } = useTranslation();
  const { setValue } = useFormContext();
  const reason = useWatch({ name: 'reason' });
  const options = COMMON_REASONS.map((key) => t(`entries.reasons.${key}`)).map((text) => ({
    value: text,
    label: text,
  }));
  return (
    <Card>
      <TextField name="reason" label={t('entries.reason')} isRequired />
      <FilterPills
        isOnCard
        options={options}
        value={reason}
        onChange={(text) => setValue('reason', text, { shouldDirty: true, shouldValidate: true })}
      />
    </Card>
  );
}

import { useTranslation } from 'react-i18next';

import { SelectField } from '../../../components';

export function CantonField({ extraOptions = [], ...props }) {
  const { t } = useTranslation();
  const cantonOptions = Object.entries(t('cantons', { returnObjects: true }))
    .map(([value, label]) => ({ value, label }))
    .sort((first, second) => first.label.localeCompare(second.label));
  return (
    <SelectField
      name="canton"
      label={t('entities.canton')}
      hint={t('entities.cantonHint')}
      options={[...extraOptions, ...cantonOptions]}
      {...props}
    />
  );
}

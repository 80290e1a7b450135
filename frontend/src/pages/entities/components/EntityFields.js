import { useTranslation } from 'react-i18next';

import { CantonField } from './CantonField';
import { Card, SelectField, TextField } from '../../../components';
import { INDUSTRY_ICONS } from '../industries';

export function EntityFields({ industryHint }) {
  const { t } = useTranslation();
  const industryOptions = Object.entries(INDUSTRY_ICONS).map(([value, icon]) => ({
    value,
    icon,
    label: t(`industries.${value}`),
  }));
  return (
    <Card>
      <TextField name="name" label={t('entities.name')} autoCapitalize="words" isRequired />
      <TextField
        name="uid_number"
        label={t('entities.uid')}
        placeholder="CHE-123.456.789"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <CantonField isRequired />
      <SelectField
        name="industry"
        label={t('entities.industry')}
        hint={industryHint}
        options={industryOptions}
      />
    </Card>
  );
}

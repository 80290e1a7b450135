import { useTranslation } from 'react-i18next';

import { FieldRow, TextField } from '../../../components';

/** The user's own first and last name. */
export function NameFields() {
  const { t } = useTranslation();
  return (
    <FieldRow>
      <TextField
        name="first_name"
        label={t('common.firstName')}
        autoComplete="given-name"
        autoCapitalize="words"
        isRequired
      />
      <TextField
        name="last_name"
        label={t('common.lastName')}
        autoComplete="family-name"
        autoCapitalize="words"
        isRequired
      />
    </FieldRow>
  );
}

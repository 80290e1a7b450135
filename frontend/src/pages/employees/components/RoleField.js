import { useTranslation } from 'react-i18next';

import { SelectField } from '../../../components';

const ROLE_ICONS = {
  employee: 'account-outline',
  manager: 'account-tie-outline',
  admin: 'shield-account-outline',
  trustee: 'briefcase-outline',
};

export function RoleField({ isStaffOnly = false, ...props }) {
  const { t } = useTranslation();
  const options = Object.entries(ROLE_ICONS)
    .filter(([value]) => !isStaffOnly || value !== 'trustee')
    .map(([value, icon]) => ({
      value,
      icon,
      label: t(`roles.${value}`),
      description: t(`employees.roleDescriptions.${value}`),
    }));
  return <SelectField name="role" label={t('employees.role')} options={options} {...props} />;
}

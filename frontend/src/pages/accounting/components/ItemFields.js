import { useTranslation } from 'react-i18next';

import { usePermission } from '../../../api/memberships';
import { TextField } from '../../../components';

export function ItemFields({ list }) {
  const { t } = useTranslation();
  const canManage = usePermission(list.permission);
  return (
    <>
      {canManage && <TextField name="name" label={t('common.name')} isRequired />}
      <TextField
        name="account_number"
        label={t('accounting.accountNumber')}
        hint={t('accounting.accountNumberHint')}
        inputMode="numeric"
      />
      {canManage && <list.Fields />}
    </>
  );
}

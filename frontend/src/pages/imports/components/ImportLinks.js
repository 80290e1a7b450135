import { useTranslation } from 'react-i18next';

import { usePermission } from '../../../api/memberships';
import { HeaderButton, TextLink } from '../../../components';
import { openRoute } from '../../../navigation/navigationRef';

function ImportLink({ kind, Control }) {
  const { t } = useTranslation();
  if (!usePermission('manage_entity')) return null;
  return (
    <Control
      icon="table-arrow-left"
      label={t(`imports.${kind}.link`)}
      onPress={() => openRoute('Imports', { kind })}
    />
  );
}

export function EmployeeImportButton() {
  return <ImportLink kind="employees" Control={HeaderButton} />;
}

export function RevenueImportLink() {
  return <ImportLink kind="revenue" Control={TextLink} />;
}

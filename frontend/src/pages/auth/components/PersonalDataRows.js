import { useTranslation } from 'react-i18next';

import { Row, RowGroup, SectionHeader } from '../../../components';
import { openRoute } from '../../../navigation/navigationRef';
import { ExportRow } from '../../exports/components/ExportRow';

export function PersonalDataRows() {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('auth.privacy')} />
      <RowGroup>
        <ExportRow kind="personal_data" />
        <Row
          icon="account-remove-outline"
          tone="error"
          title={t('accountDeletion.title')}
          onPress={() => openRoute('DeleteAccount')}
        />
      </RowGroup>
    </>
  );
}

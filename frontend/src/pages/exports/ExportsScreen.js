import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMembership, usePermission } from '../../api/memberships';
import {
  Card,
  DetailHeader,
  MonthSwitcher,
  QueryView,
  RowGroup,
  Screen,
  SectionHeader,
} from '../../components';
import { ExportRow } from './components/ExportRow';
import { MonthExportRows } from './components/MonthExportRows';
import { NewPaymentFileRow } from './components/NewPaymentFileRow';
import { RecentExports } from './components/RecentExports';
import { useRecentExportsQuery } from './hooks';
import { getPreviousMonth } from '../../utils/dates';

export function ExportsScreen() {
  const { t } = useTranslation();
  const { entity } = useMembership();
  const [month, setMonth] = useState(getPreviousMonth);
  const canManageEntity = usePermission('manage_entity');
  const recentQuery = useRecentExportsQuery();
  return (
    <Screen
      header={<DetailHeader title={t('settings.exports')} subtitle={entity.name} />}
      onRefresh={recentQuery.refetch}
    >
      <Card>
        <MonthSwitcher month={month} onChange={setMonth} />
      </Card>
      <MonthExportRows month={month} />
      <SectionHeader title={t('menu.Creditors')} />
      <RowGroup>
        <NewPaymentFileRow />
      </RowGroup>
      <SectionHeader title={t('exports.dataCopies')} />
      <RowGroup>
        {canManageEntity && <ExportRow kind="entity_data" />}
        <ExportRow kind="personal_data" />
      </RowGroup>
      <SectionHeader title={t('exports.recent')} />
      <QueryView query={recentQuery}>
        {(exportRecords) => <RecentExports exportRecords={exportRecords} />}
      </QueryView>
    </Screen>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePermission } from '../../api/memberships';
import {
  Card,
  DetailHeader,
  EmptyState,
  OnlineButton,
  QueryView,
  RowGroup,
  Screen,
  SectionHeader,
} from '../../components';
import { LeaveAdjustmentRow } from './components/LeaveAdjustmentRow';
import { LeaveBalanceCard } from './components/LeaveBalanceCard';
import { LeaveBreakdown } from './components/LeaveBreakdown';
import { YearSwitcher } from './components/YearSwitcher';
import { getCurrentYear } from './days';
import { useLeaveYearQuery } from './hooks';
import { LEAVE_ACCOUNTS } from './kinds';

function LeaveYear({ leaveYear }) {
  const { t } = useTranslation();
  const accounts = LEAVE_ACCOUNTS.filter((account) => leaveYear[account]);
  return (
    <>
      {accounts.length === 0 && (
        <EmptyState
          icon="beach"
          title={t('leave.noBalanceTitle')}
          message={t('leave.noBalanceMessage')}
        />
      )}
      {accounts.map((account) => (
        <LeaveBalanceCard key={account} account={account} balance={leaveYear[account]}>
          <LeaveBreakdown balance={leaveYear[account]} />
        </LeaveBalanceCard>
      ))}
      {leaveYear.adjustments.length > 0 && (
        <>
          <SectionHeader title={t('leave.adjustments.title')} />
          <RowGroup>
            {leaveYear.adjustments.map((adjustment) => (
              <LeaveAdjustmentRow key={adjustment.id} adjustment={adjustment} />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}

export function LeaveBalanceScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { employee } = route.params;
  const [year, setYear] = useState(getCurrentYear);
  const query = useLeaveYearQuery(employee.id, year);
  const adjustButton = usePermission('manage_entity') && (
    <OnlineButton
      icon="plus-minus-variant"
      label={t('leave.adjustments.new')}
      onPress={() => navigation.navigate('LeaveAdjustment', { employee, year })}
    />
  );
  return (
    <Screen
      header={<DetailHeader title={t('leave.balance')} subtitle={employee.name} />}
      footer={adjustButton}
      onRefresh={query.refetch}
    >
      <Card>
        <YearSwitcher year={year} hasNext={year <= getCurrentYear()} onChange={setYear} />
      </Card>
      <QueryView query={query}>{(leaveYear) => <LeaveYear leaveYear={leaveYear} />}</QueryView>
    </Screen>
  );
}

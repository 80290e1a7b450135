import { useTranslation } from 'react-i18next';

import { LeaveRow } from './AbsenceRows';
import { LeaveSummary } from './LeaveSummary';
import { useMembership, usePermission } from '../../../api/memberships';
import { EmptyState, ListScreen, OnlineButton } from '../../../components';
import { openRoute } from '../../../navigation/navigationRef';
import { useLeaveRequestsQuery } from '../hooks';
import { buildAbsenceSections } from '../sections';
import { useAbsenceRights } from '../useAbsenceRights';

/** The screen that lists the leave of `employee`, or without one all visible leave. */
export function LeaveList({ header, filterPills, employee }) {
  const { t } = useTranslation();
  const query = useLeaveRequestsQuery(employee?.id);
  const ownEmployee = { id: useMembership().employee_id };
  const balanceEmployee = employee ?? ownEmployee;
  const { canRequestLeave } = useAbsenceRights(balanceEmployee.id);
  const hasNames = usePermission('read_employees') && !employee;
  const isEmpty = query.data?.length === 0;
  const newButton = canRequestLeave && (
    <OnlineButton
      icon="plus"
      label={t('leave.new')}
      onPress={() => openRoute('LeaveForm', { employee })}
    />
  );
  return (
    <ListScreen
      header={header}
      query={query}
      buildSections={(requests) =>
        buildAbsenceSections(requests, (request) => (
          <LeaveRow request={request} hasName={hasNames} />
        ))
      }
      listHeader={
        <>
          {filterPills}
          {balanceEmployee.id && (
            <LeaveSummary
              employee={balanceEmployee}
              isCompact={hasNames || (isEmpty && !employee)}
            />
          )}
        </>
      }
      floatingAction={!isEmpty && newButton}
      emptyState={
        <EmptyState icon="beach" title={t('leave.emptyTitle')} message={t('leave.emptyMessage')}>
          {newButton}
        </EmptyState>
      }
    />
  );
}

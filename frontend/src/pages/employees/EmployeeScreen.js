import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailHeader, FilterPills, QueryScreen, Screen } from '../../components';
import { ContactButtons } from './components/ContactButtons';
import { EmployeePills, hasEmployeePills } from './components/EmployeePills';
import { EmploymentSection } from './components/EmploymentSection';
import { ProfileChangesCard } from './components/ProfileChangesCard';
import { useEmployeeAnnotator, useEmployeeQuery } from './hooks';
import { useMembership } from '../../api/memberships';
import { EmployeeAbsencesSection } from '../absences/components/EmployeeAbsencesSection';
import { TimeBalanceSection } from '../balances/components/TimeBalanceSection';
import { useMarkRecordRead } from '../notifications/hooks';
import { IdentityCard } from '../profile/components/IdentityCard';
import { PersonalDataSection } from '../profile/components/PersonalDataSection';
import { LeaverClockNotices } from '../time/components/LeaverClockNotices';

function EmployeeDetail({ employee, initialTab = 'time', onRefresh }) {
  const { t } = useTranslation();
  const membership = useMembership();
  const [tab, setTab] = useState(initialTab);
  useMarkRecordRead(employee.id);
  // The server leaves the contracts out for a manager.
  const tabOptions = ['time', 'personal', employee.contracts && 'employment']
    .filter(Boolean)
    .map((value) => ({ value, label: t(`employees.tabs.${value}`) }));
  return (
    <Screen
      hasOverlap
      header={<DetailHeader title={t('employees.record')} subtitle={membership.entity.name} />}
      onRefresh={onRefresh}
    >
      <IdentityCard name={employee.name} role={employee.role} locationIds={employee.location_ids}>
        {hasEmployeePills(employee) && <EmployeePills employee={employee} />}
        {employee.id !== membership.employee_id && <ContactButtons employee={employee} />}
      </IdentityCard>
      <LeaverClockNotices employeeId={employee.id} />
      {employee.changes.length > 0 && <ProfileChangesCard changes={employee.changes} />}
      <FilterPills options={tabOptions} value={tab} onChange={setTab} />
      {tab === 'time' && (
        <>
          <TimeBalanceSection employee={employee} />
          <EmployeeAbsencesSection employee={employee} />
        </>
      )}
      {tab === 'personal' && <PersonalDataSection employee={employee} />}
      {tab === 'employment' && employee.contracts && <EmploymentSection employee={employee} />}
    </Screen>
  );
}

export function EmployeeScreen({ route }) {
  const { t } = useTranslation();
  const employeeQuery = useEmployeeQuery(route.params.id);
  const annotateEmployee = useEmployeeAnnotator();
  return (
    <QueryScreen title={t('employees.record')} query={employeeQuery}>
      {(employee) => (
        <EmployeeDetail
          employee={annotateEmployee(employee)}
          initialTab={route.params.tab}
          onRefresh={employeeQuery.refetch}
        />
      )}
    </QueryScreen>
  );
}

import { useTranslation } from 'react-i18next';

import { useMembership } from '../../api/memberships';
import { DetailHeader, QueryView, Row, RowGroup, Screen, SectionHeader } from '../../components';
import { IdentityCard } from './components/IdentityCard';
import { PersonalDataSection } from './components/PersonalDataSection';
import { openRoute } from '../../navigation/navigationRef';
import { useUser } from '../../stores/sessionStore';
import { joinParts } from '../../utils/text';
import { formatWorkload } from '../employees/formatWorkload';
import { useEmployeeQuery } from '../employees/hooks';
import { PreferenceRows } from '../settings/components/PreferenceRows';

function EmployeeSections({ employeeId }) {
  const { t } = useTranslation();
  return (
    <QueryView query={useEmployeeQuery(employeeId)}>
      {(employee) => (
        <>
          <PersonalDataSection employee={employee} />
          <SectionHeader title={t('employees.employment')} />
          <RowGroup>
            <Row
              icon="file-document-outline"
              title={t('contracts.title')}
              subtitle={joinParts(
                formatWorkload(employee),
                t('contracts.startDate', { date: employee.start_date }),
              )}
              onPress={() => openRoute('Employee', { id: employeeId, tab: 'employment' })}
            />
            <Row
              icon="scale-balance"
              title={t('profile.balances')}
              onPress={() => openRoute('Employee', { id: employeeId })}
            />
          </RowGroup>
        </>
      )}
    </QueryView>
  );
}

export function ProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useUser();
  const membership = useMembership();
  return (
    <Screen
      hasOverlap
      header={<DetailHeader title={t('profile.title')} subtitle={membership.entity.name} />}
    >
      <IdentityCard name={user.name} role={membership.role} locationIds={membership.location_ids} />
      {/* A trustee has no employee record. */}
      {membership.employee_id && <EmployeeSections employeeId={membership.employee_id} />}
      <SectionHeader title={t('settings.app')} />
      <PreferenceRows />
      <SectionHeader title={t('settings.account')} caption={user.email} />
      <RowGroup>
        <Row
          icon="lock-outline"
          title={t('auth.changePassword')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      </RowGroup>
    </Screen>
  );
}

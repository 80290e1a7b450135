import { useTranslation } from 'react-i18next';

import { usePermission } from '../../api/memberships';
import { Avatar, ListScreen, OnlineButton, Row } from '../../components';
import { ModuleHeader } from '../../navigation/ModuleHeader';
import { useMembersQuery } from '../entities/hooks';
import { EmployeeRow } from './components/EmployeeRow';
import { InviteRow } from './components/InviteRow';
import { useEmployeesQuery, useInvitesQuery } from './hooks';

export function EmployeesScreen({ navigation }) {
  const { t } = useTranslation();
  const canInvite = usePermission('manage_entity');
  const invites = useInvitesQuery().data ?? [];
  const members = useMembersQuery().data ?? [];

  function buildSections(employees) {
    return [
      {
        key: 'staff',
        items: employees.filter(
          (employee) => !invites.some(({ id }) => id === employee.membership_id),
        ),
        renderItem: (employee) => <EmployeeRow employee={employee} />,
      },
      {
        key: 'trustees',
        header: { title: t('roles.trustee') },
        items: members
          .filter(({ role }) => role === 'trustee')
          .map(({ user_id, name }) => ({ id: user_id, name })),
        renderItem: ({ name }) => <Row leading={<Avatar name={name} />} title={name} />,
      },
      {
        key: 'invites',
        header: { title: t('invites.pending') },
        items: invites,
        renderItem: (invite) => <InviteRow invite={invite} />,
      },
    ];
  }

  return (
    <ListScreen
      header={<ModuleHeader title={t('menu.Employees')} />}
      query={useEmployeesQuery()}
      buildSections={buildSections}
      floatingAction={
        canInvite && (
          <OnlineButton
            icon="account-plus-outline"
            label={t('invites.title')}
            onPress={() => navigation.navigate('Invite')}
          />
        )
      }
    />
  );
}

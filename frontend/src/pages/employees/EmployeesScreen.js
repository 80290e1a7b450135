import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePermission } from '../../api/memberships';
import {
  EmptyState,
  FilterPills,
  ListScreen,
  NoMatchState,
  Notice,
  OnlineButton,
  SearchBar,
} from '../../components';
import { useLocationsQuery, useMembersQuery } from '../entities/hooks';
import { EmployeeRow } from './components/EmployeeRow';
import { InviteRow } from './components/InviteRow';
import { TrusteeRow } from './components/TrusteeRow';
import {
  useEmployeeAnnotator,
  useEmployeesQuery,
  useInvitesQuery,
  usePresenceQuery,
} from './hooks';
import { searchMembers, STATUS_FILTERS } from './memberFilters';
import { ModuleHeader } from '../../navigation/ModuleHeader';
import { EmployeeImportButton } from '../imports/components/ImportLinks';
import { NotificationBell } from '../notifications/components/NotificationBell';

const ALL_LOCATIONS = 'all';

/** Returns the employees, the trustees and the invites in one list, each with its `section`. */
function useListedMembers(employees) {
  const annotateEmployee = useEmployeeAnnotator();
  const invites = useInvitesQuery().data ?? [];
  const members = useMembersQuery().data ?? [];
  const staff = employees
    .filter((employee) => !invites.some(({ id }) => id === employee.membership_id))
    .map((employee) => ({ ...annotateEmployee(employee), section: 'staff' }));
  const trustees = members
    .filter(({ role }) => role === 'trustee')
    .map(({ user_id, name }) => ({ id: user_id, name, location_ids: [], section: 'trustees' }));
  const invitees = invites.map((invite) => {
    const employee = employees.find(({ membership_id }) => membership_id === invite.id);
    return {
      ...invite,
      name: employee?.name,
      invite: { ...invite, employee },
      status: 'invited',
      section: 'invites',
    };
  });
  return [...staff, ...trustees, ...invitees];
}

function LocationFilter({ value, onChange }) {
  const { t } = useTranslation();
  const locations = useLocationsQuery().data ?? [];
  if (locations.length < 2) return null;
  const options = [
    { value: ALL_LOCATIONS, label: t('employees.allLocations') },
    ...locations.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return <FilterPills options={options} value={value} onChange={onChange} />;
}

function StatusFilter({ members, value, onChange }) {
  const { t } = useTranslation();
  const options = Object.entries(STATUS_FILTERS)
    .map(([filter, isMatch]) => ({
      value: filter,
      label: t(`employees.filters.${filter}`),
      count: filter !== 'current' && members.filter(isMatch).length,
    }))
    .filter((option) => option.value !== 'changes' || option.count > 0 || value === 'changes');
  return <FilterPills options={options} value={value} onChange={onChange} />;
}

export function EmployeesScreen({ navigation, route }) {
  const { t } = useTranslation();
  const canInvite = usePermission('manage_entity');
  const employeesQuery = useEmployeesQuery();
  const presenceQuery = usePresenceQuery();
  const members = useListedMembers(employeesQuery.data ?? []);
  const filter = route.params?.filter ?? 'current';
  const isPresenceFilter = filter === 'working' || filter === 'absent';
  const [locationId, setLocationId] = useState(ALL_LOCATIONS);
  const [searchText, setSearchText] = useState('');
  const locationMembers = members.filter(
    (member) => locationId === ALL_LOCATIONS || member.location_ids.includes(locationId),
  );
  const matches = searchMembers(locationMembers.filter(STATUS_FILTERS[filter]), searchText);
  const hasNoMatch =
    matches.length === 0 && (searchText.trim() !== '' || locationId !== ALL_LOCATIONS);
  const sections = [
    { key: 'staff', renderItem: (employee) => <EmployeeRow employee={employee} /> },
    {
      key: 'trustees',
      header: { title: t('roles.trustee') },
      renderItem: (trustee) => <TrusteeRow trustee={trustee} />,
    },
    {
      key: 'invites',
      header: { title: t('invites.pending') },
      renderItem: ({ invite }) => <InviteRow invite={invite} />,
    },
  ].map((section) => ({
    ...section,
    items: matches.filter((member) => member.section === section.key),
  }));

  return (
    <ListScreen
      hasOverlap
      header={
        <ModuleHeader
          title={t('menu.Employees')}
          actions={
            <>
              <EmployeeImportButton />
              <NotificationBell />
            </>
          }
        />
      }
      query={isPresenceFilter && employeesQuery.data ? presenceQuery : employeesQuery}
      buildSections={() => sections}
      listHeader={
        <>
          <SearchBar
            placeholder={t('employees.search')}
            value={searchText}
            onChange={setSearchText}
          />
          <StatusFilter
            members={locationMembers}
            value={filter}
            onChange={(newFilter) => navigation.setParams({ filter: newFilter })}
          />
          <LocationFilter value={locationId} onChange={setLocationId} />
          {canInvite && filter === 'current' && members.length === 1 && (
            <Notice tone="primary" message={t('employees.firstInviteHint')} />
          )}
        </>
      }
      emptyState={
        hasNoMatch ? (
          <NoMatchState />
        ) : (
          <EmptyState
            icon="account-group-outline"
            title={t('employees.emptyTitle')}
            message={t(`employees.empty.${filter}`)}
          />
        )
      }
      floatingAction={
        canInvite &&
        !hasNoMatch && (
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

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ContractRow } from './ContractRow';
import { RemovalSheet } from './RemovalSheet';
import { usePermission } from '../../../api/memberships';
import { ActionButton, OnlineButton, Row, RowGroup, SectionHeader } from '../../../components';
import { openRoute } from '../../../navigation/navigationRef';
import { formatDay } from '../../../utils/dateFormats';
import { useCancelRemoval } from '../hooks';

function AccessSection({ employee }) {
  const { t } = useTranslation();
  const cancelRemoval = useCancelRemoval();
  const [isRemoving, setIsRemoving] = useState(false);
  const hasLeft = employee.status === 'removed';
  return (
    <>
      <SectionHeader title={t('employees.access')} />
      {(!hasLeft || Boolean(employee.end_date)) && (
        <RowGroup>
          {!hasLeft && (
            <Row
              icon="shield-account-outline"
              title={t('employees.roleAndLocations')}
              subtitle={t(`employees.roleDescriptions.${employee.role}`)}
              onPress={() => openRoute('MembershipForm', { employee })}
            />
          )}
          {employee.end_date && (
            <Row
              icon="calendar-end-outline"
              tone="warning"
              title={t('leavers.endDate')}
              subtitle={formatDay(employee.end_date)}
              onPress={() => setIsRemoving(true)}
            />
          )}
        </RowGroup>
      )}
      {!employee.end_date && (
        <OnlineButton
          variant="danger"
          icon="account-remove-outline"
          label={t('leavers.removeEmployee')}
          onPress={() => setIsRemoving(true)}
        />
      )}
      {employee.end_date && !hasLeft && (
        <ActionButton
          variant="tonal"
          icon="undo"
          label={t('leavers.cancel')}
          successMessage={t('leavers.cancelled')}
          onPress={() => cancelRemoval(employee.id)}
        />
      )}
      {hasLeft && Boolean(employee.email) && (
        <OnlineButton
          icon="account-plus-outline"
          label={t('leavers.inviteAgain')}
          onPress={() => openRoute('Invite', { leaver: employee })}
        />
      )}
      {isRemoving && <RemovalSheet employee={employee} onDismiss={() => setIsRemoving(false)} />}
    </>
  );
}

export function EmploymentSection({ employee }) {
  const { t } = useTranslation();
  const canManage = usePermission('manage_entity');
  return (
    <>
      <SectionHeader
        title={t('contracts.title')}
        caption={t('contracts.startDate', { date: employee.start_date })}
      />
      <RowGroup>
        {[...employee.contracts].reverse().map((contract) => (
          <ContractRow key={contract.id} employee={employee} contract={contract} />
        ))}
        {canManage && employee.status !== 'removed' && (
          <Row
            icon="plus"
            title={t('contracts.change')}
            subtitle={t('contracts.changeHint')}
            onPress={() => openRoute('ContractForm', { employee })}
          />
        )}
      </RowGroup>
      {canManage && <AccessSection employee={employee} />}
    </>
  );
}

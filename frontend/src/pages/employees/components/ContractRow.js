import { t } from 'i18next';
import { useState } from 'react';

import { usePermission } from '../../../api/memberships';
import {
  ActionButton,
  BottomSheet,
  ButtonRow,
  LabeledValue,
  OnlineButton,
  Pill,
  PillRow,
  Row,
} from '../../../components';
import { openRoute } from '../../../navigation/navigationRef';
import { formatDay } from '../../../utils/dateFormats';
import { getToday, shiftDay } from '../../../utils/dates';
import { formatHours } from '../../../utils/hours';
import { joinParts } from '../../../utils/text';
import { formatVacation, formatWorkdays } from '../../workingTime/termFormats';
import { calculateTargetMinutes } from '../calculateTargetMinutes';
import { formatWorkload } from '../formatWorkload';
import { useDeleteContract } from '../hooks';

const PHASE_TONES = { planned: 'primary', current: 'success', past: 'neutral' };

function getLastDay({ contracts }, contract) {
  const nextContract = contracts[contracts.indexOf(contract) + 1];
  return contract.valid_until ?? (nextContract && shiftDay(nextContract.valid_from, -1));
}

function getPhase(firstDay, lastDay) {
  if (firstDay > getToday()) return 'planned';
  return lastDay && lastDay < getToday() ? 'past' : 'current';
}

function formatTitle(contract) {
  const minutes = calculateTargetMinutes(contract);
  const target = contract.pay_type === 'monthly' && t('workingTime.hoursPerWeek', { minutes });
  return joinParts(formatWorkload(contract), target);
}

function ContractSheet({ employee, contract, period, onDismiss }) {
  const canManage = usePermission('manage_entity');
  const deleteContract = useDeleteContract();

  function openForm() {
    onDismiss();
    openRoute('ContractForm', { employee, contract });
  }

  const actions = (
    <ButtonRow>
      {employee.contracts.length > 1 && (
        <ActionButton
          variant="danger"
          label={t('common.delete')}
          confirmation={{
            title: t('contracts.deleteTitle'),
            message: t('contracts.recalculationHint'),
            confirmLabel: t('common.delete'),
            isDestructive: true,
          }}
          successMessage={t('contracts.deleted')}
          onPress={() => deleteContract(contract)}
        />
      )}
      <OnlineButton variant="tonal" label={t('contracts.correct')} onPress={openForm} />
    </ButtonRow>
  );
  return (
    <BottomSheet title={formatTitle(contract)} onDismiss={onDismiss} footer={canManage && actions}>
      <LabeledValue label={t('contracts.period')} value={period} />
      {contract.pay_type === 'monthly' && (
        <>
          <LabeledValue
            label={t('employees.weeklyHours')}
            value={formatHours(contract.weekly_hours * 60)}
          />
          <LabeledValue label={t('contracts.vacation')} value={formatVacation(contract)} />
        </>
      )}
      <LabeledValue label={t('workingTime.workdays')} value={formatWorkdays(contract.workdays)} />
      <LabeledValue
        label={t('workingTime.maxWeeklyHours')}
        value={formatHours(contract.max_weekly_hours * 60)}
      />
    </BottomSheet>
  );
}

export function ContractRow({ employee, contract }) {
  const [isOpen, setIsOpen] = useState(false);
  const lastDay = getLastDay(employee, contract);
  const phase = getPhase(contract.valid_from, lastDay);
  const period = lastDay
    ? `${formatDay(contract.valid_from)} – ${formatDay(lastDay)}`
    : t('contracts.from', { date: contract.valid_from });
  return (
    <>
      <Row
        icon="file-document-outline"
        tone={PHASE_TONES[phase]}
        title={formatTitle(contract)}
        subtitle={period}
        onPress={() => setIsOpen(true)}
      >
        {phase !== 'past' && (
          <PillRow>
            <Pill tone={PHASE_TONES[phase]} label={t(`contracts.phases.${phase}`)} />
          </PillRow>
        )}
      </Row>
      {isOpen && (
        <ContractSheet
          employee={employee}
          contract={contract}
          period={period}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

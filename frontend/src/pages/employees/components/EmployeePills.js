import { t } from 'i18next';

import { Pill, PillRow } from '../../../components';
import { getToday } from '../../../utils/dates';
import { KIND_STYLES } from '../../absences/kinds';

function getPresencePill({ status, clocked_in_at: time, absence_kind: absenceKind }) {
  if (status === 'absent') {
    return {
      tone: 'primary',
      icon: KIND_STYLES[absenceKind].icon,
      label: t(`absenceKinds.${absenceKind}`),
    };
  }
  return status === 'paused'
    ? { tone: 'warning', icon: 'pause', label: t('employees.pills.paused') }
    : { tone: 'success', icon: 'clock-outline', label: t('employees.pills.working', { time }) };
}

function getEmploymentLabel({ status, start_date: startDate, end_date: endDate }) {
  if (status === 'invited') return t('employees.pills.invited');
  if (status === 'removed' && !endDate) return t('employees.pills.accountDeleted');
  if (status === 'removed') return t('employees.pills.left', { date: endDate });
  if (endDate) return t('employees.pills.leaves', { date: endDate });
  return startDate > getToday() && t('employees.pills.starts', { date: startDate });
}

function listPills(employee) {
  const employmentLabel = getEmploymentLabel(employee);
  return [
    employee.presence && getPresencePill(employee.presence),
    employmentLabel && { label: employmentLabel },
    employee.changes.length > 0 && {
      tone: 'warning',
      icon: 'flag-outline',
      label: t('employees.pills.changed'),
    },
  ].filter(Boolean);
}

export function hasEmployeePills(employee) {
  return listPills(employee).length > 0;
}

/** `employee` is a result of `useEmployeeAnnotator`. */
export function EmployeePills({ employee }) {
  return (
    <PillRow>
      {listPills(employee).map((pill) => (
        <Pill key={pill.label} {...pill} />
      ))}
    </PillRow>
  );
}

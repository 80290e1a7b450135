import { useTranslation } from 'react-i18next';

import { Avatar, Pill, Row } from '../../../components';
import { openRoute } from '../../../navigation/navigationRef';
import { getIsoWeek, getToday } from '../../../utils/dates';
import { joinParts } from '../../../utils/text';
import { useLocationNames } from '../../entities/hooks';
import { formatWorkload } from '../formatWorkload';

export function EmployeeRow({ employee }) {
  const { t } = useTranslation();
  const locationNames = useLocationNames(employee.location_ids);
  const roleName = employee.role !== 'employee' && t(`roles.${employee.role}`);
  return (
    <Row
      leading={<Avatar name={employee.name} />}
      title={employee.name}
      subtitle={joinParts(roleName, locationNames, formatWorkload(employee))}
      trailing={
        employee.status === 'active' ? undefined : (
          <Pill label={t(`employees.statuses.${employee.status}`)} />
        )
      }
      onPress={() => openRoute('Week', { employee_id: employee.id, week: getIsoWeek(getToday()) })}
    />
  );
}

import { useTranslation } from 'react-i18next';

import { EmployeePills, hasEmployeePills } from './EmployeePills';
import { Avatar, Row } from '../../../components';
import { openRoute } from '../../../navigation/navigationRef';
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
      onPress={() => openRoute('Employee', { id: employee.id })}
    >
      {hasEmployeePills(employee) && <EmployeePills employee={employee} />}
    </Row>
  );
}

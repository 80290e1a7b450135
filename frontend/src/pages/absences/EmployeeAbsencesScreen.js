import { useTranslation } from 'react-i18next';

import { DetailHeader } from '../../components';
import { LeaveList } from './components/LeaveList';
import { ReportList } from './components/ReportList';

/** Lists one employee's `reports` or `leave`, as `route.params.filter` says. */
export function EmployeeAbsencesScreen({ route }) {
  const { t } = useTranslation();
  const { employee, filter } = route.params;
  const List = filter === 'reports' ? ReportList : LeaveList;
  return (
    <List
      header={<DetailHeader title={t(`${filter}.title`)} subtitle={employee.name} />}
      employee={employee}
    />
  );
}

import { useTranslation } from 'react-i18next';

import { usePermission } from '../../api/memberships';
import { FilterPills } from '../../components';
import { LeaveList } from './components/LeaveList';
import { ReportList } from './components/ReportList';
import { TeamCalendar } from './components/TeamCalendar';
import { ModuleHeader } from '../../navigation/ModuleHeader';
import { useHomeQuery } from '../home/hooks';

const VIEWS_BY_FILTER = { reports: ReportList, leave: LeaveList, team: TeamCalendar };

export function ReportsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const filter = route.params?.filter ?? 'reports';
  const counts = useHomeQuery().data?.counts;
  const options = [
    { value: 'reports', label: t('reports.title'), count: counts?.unread_reports },
    { value: 'leave', label: t('leave.title'), count: counts?.leave_requests_to_decide },
    usePermission('read_employees') && { value: 'team', label: t('absences.team') },
  ].filter(Boolean);
  const FilterView = VIEWS_BY_FILTER[filter];
  return (
    <FilterView
      header={<ModuleHeader title={t('menu.Reports')} />}
      filterPills={
        <FilterPills
          options={options}
          value={filter}
          onChange={(newFilter) => navigation.setParams({ filter: newFilter })}
        />
      }
    />
  );
}

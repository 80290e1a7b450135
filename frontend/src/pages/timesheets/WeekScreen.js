import { useTranslation } from 'react-i18next';

import { DetailHeader, QueryView, Screen } from '../../components';
import { joinParts } from '../../utils/text';
import { MonthButton } from '../balances/components/MonthButton';
import { formatWorkload } from '../employees/formatWorkload';
import { useLocationNames } from '../entities/hooks';
import { useMarkRecordRead } from '../notifications/hooks';
import { DayList } from '../time/components/DayList';
import { WeekCard } from '../time/components/WeekCard';
import { useWeekQuery } from '../time/hooks';
import { buildWeekId } from '../time/services';
import { hasWeekDecisions, WeekDecisions } from './components/WeekDecisions';

export function WeekScreen({ navigation, route }) {
  const { t } = useTranslation();
  const weekQuery = useWeekQuery(route.params.employee_id, route.params.week);
  const week = weekQuery.data;
  const locationNames = useLocationNames(week?.employee.location_ids ?? []);
  useMarkRecordRead(buildWeekId(route.params.employee_id, route.params.week));
  return (
    <Screen
      header={
        <DetailHeader
          title={week?.employee.name ?? t('menu.Timesheets')}
          subtitle={week && joinParts(locationNames, formatWorkload(week))}
          actions={week && <MonthButton employeeId={week.employee_id} isoWeek={week.week} />}
        />
      }
      footer={week && hasWeekDecisions(week) && <WeekDecisions week={week} />}
      onRefresh={weekQuery.refetch}
    >
      <WeekCard
        isoWeek={route.params.week}
        week={week}
        onWeekChange={(isoWeek) => navigation.setParams({ week: isoWeek })}
      />
      <QueryView query={weekQuery}>{() => <DayList week={week} />}</QueryView>
    </Screen>
  );
}

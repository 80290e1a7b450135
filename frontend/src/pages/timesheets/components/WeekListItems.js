import { useTranslation } from 'react-i18next';

import { hasWeekDecisions, WeekDecisions } from './WeekDecisions';
import { Avatar, Card, Pill, PillRow, Row, RowValue } from '../../../components';
import { openRoute } from '../../../navigation/navigationRef';
import { formatHours, formatSignedHours } from '../../../utils/hours';
import { joinParts } from '../../../utils/text';
import { formatWorkload } from '../../employees/formatWorkload';
import { useLocationNames } from '../../entities/hooks';
import { CreditPills } from '../../time/components/CreditPills';
import { OutdatedWeekNotice } from '../../time/components/OutdatedWeekNotice';
import { WeekStats } from '../../time/components/WeekStats';
import { WeekStatusPill } from '../../time/components/WeekStatus';
import { WeekWarnings } from '../../time/components/WeekWarnings';

function EmployeeWeekRow({ week, hasStatus = false, ...rowProps }) {
  const { t } = useTranslation();
  const { employee, manual_entry_count: manualCount, late_entry_count: lateCount } = week;
  const locationNames = useLocationNames(employee.location_ids);
  return (
    <Row
      leading={<Avatar name={employee.name} />}
      title={employee.name}
      subtitle={joinParts(locationNames, formatWorkload(week))}
      onPress={() => openRoute('Week', { employee_id: employee.id, week: week.week })}
      {...rowProps}
    >
      {(hasStatus || manualCount + lateCount + week.credits.length > 0) && (
        <PillRow>
          {hasStatus && <WeekStatusPill status={week.status} />}
          <CreditPills credits={week.credits} />
          {manualCount > 0 && <Pill label={t('timesheets.manualCount', { count: manualCount })} />}
          {lateCount > 0 && <Pill label={t('timesheets.lateCount', { count: lateCount })} />}
        </PillRow>
      )}
    </Row>
  );
}

export function WeekRow({ week, hasStatus }) {
  const overtime = week.pay_type === 'monthly' && formatSignedHours(week.overtime_minutes);
  return (
    <EmployeeWeekRow
      week={week}
      hasStatus={hasStatus}
      trailing={<RowValue value={formatHours(week.worked_minutes)} caption={overtime} />}
    />
  );
}

export function WeekWarningCard({ week }) {
  return (
    <Card>
      <EmployeeWeekRow isFlush week={week} trailing={<WeekStatusPill status={week.status} />} />
      <WeekStats week={week} />
      <WeekWarnings warnings={week.warnings} />
      <OutdatedWeekNotice week={week} />
      {hasWeekDecisions(week) && <WeekDecisions week={week} approveVariant="tonal" />}
    </Card>
  );
}

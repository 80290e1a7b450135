import { useTranslation } from 'react-i18next';

import { CreditRow } from './CreditRow';
import { Row, RowGroup, RowValue, SectionHeader, Text } from '../../../components';
import { openRoute } from '../../../navigation/navigationRef';
import { formatDayRange } from '../../../utils/dateFormats';
import { getToday, getWeekNumber, parseIsoWeek, shiftDay } from '../../../utils/dates';
import { formatSignedHours } from '../../../utils/hours';
import { WeekStatusPill } from '../../time/components/WeekStatus';
import { listSupplements } from '../../time/supplements';
import { listBalanceLines } from '../monthFigures';
import { BalanceValue } from './BalanceValue';

function RowSection({ title, children }) {
  if (children.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <RowGroup>{children}</RowGroup>
    </>
  );
}

function WeekRow({ employeeId, week }) {
  const { t } = useTranslation();
  const monday = parseIsoWeek(week.week);
  return (
    <Row
      title={t('common.week', { number: getWeekNumber(monday) })}
      subtitle={formatDayRange(monday, shiftDay(monday, 6))}
      trailing={<WeekStatusPill status={week.status} />}
      onPress={() => openRoute('Week', { employee_id: employeeId, week: week.week })}
    />
  );
}

export function MonthSections({ month }) {
  const { t } = useTranslation();
  const supplements = listSupplements(month).filter(({ minutes }) => minutes > 0);
  const startedWeeks = month.weeks.filter(({ week }) => parseIsoWeek(week) <= getToday());
  return (
    <>
      <RowSection title={t('balances.title')}>
        {listBalanceLines(month).map(({ label, details, minutes, isTotal }, index) => (
          <Row
            key={index}
            title={label}
            subtitle={details}
            trailing={
              isTotal ? (
                <BalanceValue minutes={minutes} />
              ) : (
                <Text isNumeric>{formatSignedHours(minutes)}</Text>
              )
            }
          />
        ))}
      </RowSection>
      <RowSection title={t('months.absences')}>
        {month.credits.map((credit) => (
          <CreditRow key={credit.kind} credit={credit} />
        ))}
      </RowSection>
      <RowSection title={t('months.supplements')}>
        {supplements.map(({ icon, label, value }) => (
          <Row key={label} icon={icon} title={label} trailing={<RowValue value={value} />} />
        ))}
      </RowSection>
      <RowSection title={t('months.weeks')}>
        {startedWeeks.map((week) => (
          <WeekRow key={week.week} employeeId={month.employee.id} week={week} />
        ))}
      </RowSection>
    </>
  );
}

import { useTranslation } from 'react-i18next';

import { NoRevenueState } from './components/NoRevenueState';
import { useRevenueReportQuery } from './hooks';
import { useMembership } from '../../api/memberships';
import {
  Card,
  DetailHeader,
  EmptyState,
  FilterPills,
  ListScreen,
  MonthSwitcher,
  Pill,
  Row,
  RowValue,
} from '../../components';
import { openRoute } from '../../navigation/navigationRef';
import { formatDay, formatDayTitle } from '../../utils/dateFormats';
import { getMonthEnd } from '../../utils/dates';
import { formatAmount } from '../../utils/money';

function DayAmount({ amount }) {
  const { t } = useTranslation();
  if (amount === null) return <Pill tone="warning" label={t('revenue.missing')} />;
  if (Number(amount) === 0) return <Pill label={t('revenue.closed')} />;
  return <RowValue value={formatAmount(amount)} />;
}

function DayRow({ day, icon, ...textProps }) {
  const isMissing = day.amount === null;
  return (
    <Row
      icon={isMissing ? 'calendar-alert' : icon}
      tone={isMissing ? 'warning' : 'primary'}
      {...textProps}
      trailing={<DayAmount amount={day.amount} />}
      onPress={() => openRoute('RevenueDay', { location_id: day.location.id, date: day.date })}
    />
  );
}

/** Returns the missing days of `report`, with the entered ones for the filter `all`, newest first. */
function listDays(report, filter) {
  return report.period_starts
    .map((date, index) =>
      report.locations.map((location) => ({
        id: `${location.id}:${date}`,
        location,
        date,
        amount: location.amounts[index],
      })),
    )
    .reverse()
    .flat()
    .filter(({ location, date, amount }) =>
      amount === null ? location.missing_dates.includes(date) : filter === 'all',
    );
}

/** Several locations get a section per date. A single one gets one list of dates. */
function buildSections(report, filter) {
  const days = listDays(report, filter);
  if (report.locations.length === 1) {
    const renderItem = (day) => (
      <DayRow
        day={day}
        icon="calendar-check-outline"
        title={formatDayTitle(day.date, 'weekday')}
        subtitle={formatDay(day.date)}
      />
    );
    return [{ key: 'days', header: { title: report.locations[0].name }, items: days, renderItem }];
  }
  return [...new Set(days.map((day) => day.date))].map((date) => ({
    key: date,
    header: { title: formatDayTitle(date, 'long') },
    items: days.filter((day) => day.date === date),
    renderItem: (day) => <DayRow day={day} icon="storefront-outline" title={day.location.name} />,
  }));
}

export function RevenueDaysScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { entity } = useMembership();
  const { month, filter = 'all' } = route.params;
  const reportQuery = useRevenueReportQuery({
    from: `${month}-01`,
    to: getMonthEnd(month),
    interval: 'day',
  });
  const filterOptions = [
    { value: 'all', label: t('common.all') },
    {
      value: 'missing',
      label: t('revenue.missing'),
      count: reportQuery.data?.locations.flatMap((item) => item.missing_dates).length,
    },
  ];

  return (
    <ListScreen
      header={<DetailHeader title={t('revenue.days')} subtitle={entity.name} />}
      query={reportQuery}
      buildSections={(report) => buildSections(report, filter)}
      listHeader={
        <>
          <Card>
            <MonthSwitcher
              month={month}
              onChange={(newMonth) => navigation.setParams({ month: newMonth })}
            />
          </Card>
          <FilterPills
            options={filterOptions}
            value={filter}
            onChange={(newFilter) => navigation.setParams({ filter: newFilter })}
          />
        </>
      }
      emptyState={
        filter === 'all' ? (
          <NoRevenueState />
        ) : (
          <EmptyState
            icon="calendar-check-outline"
            tone="success"
            title={t('revenue.completeTitle')}
            message={t('revenue.completeMessage')}
          />
        )
      }
    />
  );
}

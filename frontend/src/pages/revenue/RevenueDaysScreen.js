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
import { formatDayTitle } from '../../utils/dateFormats';
import { getMonthEnd } from '../../utils/dates';
import { formatAmount } from '../../utils/money';

function DayRow({ day }) {
  const { t } = useTranslation();
  const isMissing = day.amount === null;
  return (
    <Row
      icon={isMissing ? 'calendar-alert' : 'storefront-outline'}
      tone={isMissing ? 'warning' : 'primary'}
      title={day.name}
      trailing={
        isMissing ? (
          <Pill tone="warning" label={t('revenue.missing')} />
        ) : (
          <RowValue value={formatAmount(day.amount)} />
        )
      }
      onPress={() => openRoute('RevenueDay', { location_id: day.id, date: day.date })}
    />
  );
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

  function buildSections(report) {
    const sections = report.period_starts.map((date, index) => ({
      key: date,
      header: { title: formatDayTitle(date, 'long') },
      items: report.locations
        .filter(
          (item) =>
            item.missing_dates.includes(date) || (filter === 'all' && item.amounts[index] !== null),
        )
        .map(({ id, name, amounts }) => ({ id, name, date, amount: amounts[index] })),
      renderItem: (day) => <DayRow day={day} />,
    }));
    return sections.reverse();
  }

  return (
    <ListScreen
      header={<DetailHeader title={t('revenue.days')} subtitle={entity.name} />}
      query={reportQuery}
      buildSections={buildSections}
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

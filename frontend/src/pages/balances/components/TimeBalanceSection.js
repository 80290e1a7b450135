import { useTranslation } from 'react-i18next';

import { BalanceValue } from './BalanceValue';
import { usePermission } from '../../../api/memberships';
import { QueryView, Row, RowGroup, RowValue, SectionHeader, TextLink } from '../../../components';
import { openRoute } from '../../../navigation/navigationRef';
import { useIsOnline } from '../../../stores/connectionStore';
import { getIsoWeek, getToday } from '../../../utils/dates';
import { formatSignedHours } from '../../../utils/hours';
import { useWeekQuery } from '../../time/hooks';
import { useAdjustmentsQuery } from '../hooks';
import { ADJUSTMENT_ICONS, formatAdjustmentDetails } from '../monthFigures';

/** Proposes the opening balance first, on a date that keeps all overtime so far in the balance. */
function buildNewAdjustment(week) {
  if (week.has_opening_balance) return { kind: 'payout' };
  return { kind: 'opening', date: week.balance_start_date ?? getToday() };
}

function BalanceRow({ week }) {
  const { t } = useTranslation();
  const date = week.balance_start_date;
  return (
    <Row
      icon="scale-balance"
      title={t('weeks.balance')}
      subtitle={date ? t('balances.since', { date }) : t('balances.notStarted')}
      trailing={<BalanceValue minutes={week.balance_minutes} />}
    />
  );
}

/** The overtime balance of `employee`, its adjustments, and the way to the month calendar. */
export function TimeBalanceSection({ employee }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const canAdjust = usePermission('manage_entity');
  const weekQuery = useWeekQuery(employee.id, getIsoWeek(getToday()));
  const adjustmentsQuery = useAdjustmentsQuery(employee.id);
  const openForm = (adjustment) => openRoute('BalanceAdjustmentForm', { employee, adjustment });

  const adjustLink = canAdjust && weekQuery.data && (
    <TextLink
      icon="plus-minus-variant"
      label={t('balances.adjust')}
      disabled={!isOnline}
      onPress={() => openForm(buildNewAdjustment(weekQuery.data))}
    />
  );
  return (
    <>
      <SectionHeader title={t('balances.hours')} trailing={adjustLink} />
      <QueryView query={weekQuery}>
        {(week) => (
          <RowGroup>
            {(week.pay_type === 'monthly' || week.balance_minutes !== 0) && (
              <BalanceRow week={week} />
            )}
            {adjustmentsQuery.data?.map((adjustment) => (
              <Row
                key={adjustment.id}
                icon={ADJUSTMENT_ICONS[adjustment.kind]}
                tone="neutral"
                title={t(`balances.kinds.${adjustment.kind}`)}
                subtitle={formatAdjustmentDetails(adjustment)}
                trailing={<RowValue value={formatSignedHours(adjustment.minutes)} />}
                onPress={canAdjust && isOnline ? () => openForm(adjustment) : undefined}
              />
            ))}
            {adjustmentsQuery.hasNextPage && (
              <Row
                icon="history"
                tone="neutral"
                title={t('balances.showEarlier')}
                disabled={!isOnline || adjustmentsQuery.isFetchingNextPage}
                onPress={() => adjustmentsQuery.fetchNextPage()}
              />
            )}
            <Row
              icon="calendar-month-outline"
              title={t('months.title')}
              subtitle={t('months.description')}
              onPress={() => openRoute('Month', { employee_id: employee.id })}
            />
          </RowGroup>
        )}
      </QueryView>
    </>
  );
}

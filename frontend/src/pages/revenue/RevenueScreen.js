import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MissingDayNotices } from './components/MissingDayNotices';
import { EnterRevenueButton, NoRevenueState } from './components/NoRevenueState';
import { PeriodPicker } from './components/PeriodPicker';
import { SalesOverview } from './components/SalesOverview';
import { TypeSplit } from './components/TypeSplit';
import { useRevenueReportQuery } from './hooks';
import { getPresetPeriods } from './periods';
import { shareRevenuePdf } from './reportPdf';
import { useMembership } from '../../api/memberships';
import { FilterPills, HeaderButton, QueryView, Screen, useAction } from '../../components';
import { ModuleHeader } from '../../navigation/ModuleHeader';
import { openRoute } from '../../navigation/navigationRef';
import { GAP } from '../../theme';
import { getMonth } from '../../utils/dates';
import { useToday } from '../../utils/useToday';
import { RevenueImportLink } from '../imports/components/ImportLinks';

const INTERVALS = ['day', 'week'];

export function RevenueScreen() {
  const { t } = useTranslation();
  const entityName = useMembership().entity.name;
  const [interval, selectInterval] = useState('day');
  const [chosenPeriod, setChosenPeriod] = useState(null);
  const today = useToday();
  const period = chosenPeriod ?? getPresetPeriods(today).fourWeeks;
  const reportQuery = useRevenueReportQuery({ ...period, interval });
  const report = reportQuery.data;
  const hasRevenue = report?.locations.length > 0;
  const exportAction = useAction(() => shareRevenuePdf({ entityName, report, period, interval }));
  const headerActions = (
    <>
      <HeaderButton
        icon="calendar-month-outline"
        label={t('revenue.days')}
        onPress={() => openRoute('RevenueDays', { month: getMonth(period.to) })}
      />
      {hasRevenue && (
        <HeaderButton
          icon="export-variant"
          label={t('common.exportPdf')}
          disabled={exportAction.isRunning}
          onPress={exportAction.run}
        />
      )}
    </>
  );

  function renderReport() {
    if (!hasRevenue) return <NoRevenueState />;
    return (
      <>
        <MissingDayNotices report={report} />
        <SalesOverview report={report} period={period} interval={interval} />
        <TypeSplit typeTotals={report.type_totals} />
      </>
    );
  }

  return (
    <Screen
      header={<ModuleHeader title={t('menu.Revenue')} actions={headerActions} />}
      floatingAction={hasRevenue && <EnterRevenueButton />}
      onRefresh={reportQuery.refetch}
    >
      <View style={styles.filters}>
        <FilterPills
          options={INTERVALS.map((value) => ({ value, label: t(`revenue.intervals.${value}`) }))}
          value={interval}
          onChange={selectInterval}
        />
        <PeriodPicker period={period} onChange={setChosenPeriod} />
      </View>
      <QueryView query={reportQuery}>{renderReport}</QueryView>
      {report && <RevenueImportLink />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: GAP,
  },
});

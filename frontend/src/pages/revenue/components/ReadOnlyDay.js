import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TypeSplit } from './TypeSplit';
import {
  Card,
  DetailHeader,
  EmptyState,
  Notice,
  QueryView,
  Screen,
  Text,
} from '../../../components';
import { formatDayTitle } from '../../../utils/dateFormats';
import { formatAmount } from '../../../utils/money';
import { joinParts } from '../../../utils/text';
import { LargeAmount } from '../../cash/components/LargeAmount';
import { useLocationNames } from '../../entities/hooks';
import { useRevenueDayQuery } from '../hooks';

/** `day` is null if nobody has entered it. */
function DayAmounts({ day }) {
  const { t } = useTranslation();
  if (!day || day.lines.length === 0) {
    return (
      <EmptyState
        icon="calendar-blank-outline"
        title={day ? t('revenue.closed') : t('revenue.notEntered')}
        message={t('revenue.noAmounts')}
      />
    );
  }
  return (
    <>
      <Card>
        <View>
          <Text variant="label" tone="neutral" align="center">
            {t('revenue.sales')}
          </Text>
          <LargeAmount label={t('revenue.sales')} text={formatAmount(day.sales_amount)} />
        </View>
        {day.is_imported && <Notice tone="primary" message={t('revenue.importedDay')} />}
      </Card>
      <TypeSplit typeTotals={day.lines} />
    </>
  );
}

export function ReadOnlyDay({ locationId, date }) {
  const { t } = useTranslation();
  const dayQuery = useRevenueDayQuery(locationId, date);
  const subtitle = joinParts(useLocationNames([locationId]), formatDayTitle(date, 'long'));
  return (
    <Screen
      header={<DetailHeader title={t('revenue.dayTitle')} subtitle={subtitle} />}
      onRefresh={dayQuery.refetch}
    >
      <QueryView query={dayQuery}>{(day) => <DayAmounts day={day} />}</QueryView>
    </Screen>
  );
}

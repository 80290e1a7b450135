import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SalesChart } from './SalesChart';
import { Card, Pill, Row, RowGroup, RowValue, Text } from '../../../components';
import { useIsSmallScreen, usePalette } from '../../../theme';
import { formatAmount, formatFrancs } from '../../../utils/money';
import { getSeriesColor } from '../chartGeometry';
import { formatChange, formatPeriod } from '../reportTexts';

function Total({ report, period }) {
  const { t } = useTranslation();
  const isSmallScreen = useIsSmallScreen();
  const isDecline = report.change_pct?.startsWith('-');
  return (
    <View>
      <Text variant="caption" tone="neutral">
        {formatPeriod(period)}
      </Text>
      <View style={styles.totalLine}>
        <Text variant={isSmallScreen ? 'heading' : 'title'} isNumeric>
          {formatFrancs(report.total)}
        </Text>
        {report.change_pct && (
          <Pill
            tone={isDecline ? 'error' : 'success'}
            icon={isDecline ? 'trending-down' : 'trending-up'}
            label={formatChange(report.change_pct)}
          />
        )}
      </View>
      {report.previous_total && (
        <Text variant="caption" tone="neutral">
          {t('revenue.previousTotal', { amount: report.previous_total })}
        </Text>
      )}
    </View>
  );
}

/** The total with its chart, and the locations. Pressing one draws its previous year. */
export function SalesOverview({ report, period, interval }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const [comparedId, setComparedId] = useState(null);
  const comparedLocation =
    report.locations.find(({ id }) => id === comparedId) ?? report.locations[0];

  function describePreviousYear({ id, previous_total: amount }) {
    if (!amount) return t('revenue.noPreviousYear');
    return id === comparedLocation.id
      ? t('revenue.previousTotalDashed', { amount })
      : t('revenue.previousTotal', { amount });
  }

  return (
    <>
      <Card>
        <Total report={report} period={period} />
        <SalesChart
          key={`${formatPeriod(period)}:${interval}`}
          report={report}
          interval={interval}
          comparedLocation={comparedLocation}
        />
      </Card>
      <RowGroup>
        {report.locations.map((item, index) => (
          <Row
            key={item.id}
            leading={
              <View style={[styles.dot, { backgroundColor: getSeriesColor(palette, index) }]} />
            }
            title={item.name}
            subtitle={describePreviousYear(item)}
            trailing={
              <RowValue
                value={formatAmount(item.total)}
                caption={item.change_pct && formatChange(item.change_pct)}
              />
            }
            onPress={() => setComparedId(item.id)}
          />
        ))}
      </RowGroup>
      {report.change_pct && (
        <Text variant="small" tone="neutral" align="center">
          {t('revenue.changeHint')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  totalLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  dot: { width: 11, height: 11, borderRadius: 6 },
});

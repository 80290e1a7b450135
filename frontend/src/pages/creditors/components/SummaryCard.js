import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, StatStrip, Text } from '../../../components';
import { formatAmount, formatFrancs, sumAmounts } from '../../../utils/money';

export function SummaryCard({ summary }) {
  const { t } = useTranslation();
  const openTotal = sumAmounts([summary.to_check_total, summary.approved_total]);
  const stats = [
    { label: t('creditors.filters.to_check'), value: formatAmount(summary.to_check_total) },
    { label: t('creditors.filters.approved'), value: formatAmount(summary.approved_total) },
    {
      label: t('creditors.filters.overdue'),
      value: formatAmount(summary.overdue_total),
      tone: summary.overdue_count > 0 ? 'error' : undefined,
    },
  ];
  return (
    <Card>
      <View accessible>
        <Text variant="caption" tone="neutral" align="center">
          {t('creditors.openTotal')}
        </Text>
        <Text variant="kpi" align="center" isNumeric>
          {formatFrancs(openTotal)}
        </Text>
      </View>
      <StatStrip stats={stats} />
    </Card>
  );
}

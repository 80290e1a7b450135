import { useTranslation } from 'react-i18next';

import { usePermission } from '../../../api/memberships';
import { EmptyState, OnlineButton } from '../../../components';
import { openRoute } from '../../../navigation/navigationRef';

export function EnterRevenueButton() {
  const { t } = useTranslation();
  if (!usePermission('write_revenue')) return null;
  return (
    <OnlineButton
      icon="plus"
      label={t('revenue.enterDay')}
      onPress={() => openRoute('RevenueDay')}
    />
  );
}

export function NoRevenueState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="chart-line"
      title={t('revenue.emptyTitle')}
      message={t('revenue.emptyMessage')}
    >
      <EnterRevenueButton />
    </EmptyState>
  );
}

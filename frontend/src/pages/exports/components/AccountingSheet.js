import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, OnlineButton, OptionSheet, QueryView, Row, Text } from '../../../components';
import { openRoute } from '../../../navigation/navigationRef';
import { formatMonth } from '../../../utils/dateFormats';
import { formatQuarter } from '../formatting';
import { useAccountingCheckQuery } from '../hooks';

const ITEM_LISTS = {
  cash_book: { route: 'CashBooks', icon: 'cash-register' },
  category: { route: 'Categories', icon: 'tag-outline' },
  revenue_type: { route: 'RevenueTypes', icon: 'chart-line' },
  payment_type: { route: 'PaymentTypes', icon: 'credit-card-outline' },
};

function CheckResult({ check, onOpenList }) {
  const { t } = useTranslation();
  const { missing_accounts: items, uncategorized_count: count } = check;
  if (items.length === 0) {
    return count > 0 ? (
      <Notice message={t('exports.accounting.uncategorized', { count })} />
    ) : (
      <Notice tone="success" message={t('exports.accounting.complete')} />
    );
  }
  return (
    <>
      <Notice tone="error" message={t('exports.accounting.missing', { count: items.length })} />
      {items.map((item) => (
        <Row
          key={item.id}
          isFlush
          icon={ITEM_LISTS[item.type].icon}
          tone="error"
          title={item.name}
          subtitle={t(`exports.accounting.itemTypes.${item.type}`)}
          onPress={() => onOpenList(ITEM_LISTS[item.type].route)}
        />
      ))}
    </>
  );
}

/** Asks for `month` or its quarter, and names what the journal lacks before `onSubmit(values)`. */
export function AccountingSheet({ month, isSubmitting, onSubmit, onDismiss }) {
  const { t } = useTranslation();
  const [period, setPeriod] = useState('month');
  const checkQuery = useAccountingCheckQuery(month, period);

  function openList(route) {
    onDismiss();
    openRoute(route);
  }

  return (
    <OptionSheet
      title={t('exports.kinds.accounting.title')}
      options={[
        { value: 'month', label: formatMonth(month) },
        { value: 'quarter', label: formatQuarter(month) },
      ]}
      selectedValues={[period]}
      onSelect={setPeriod}
      onDismiss={onDismiss}
      footer={
        <OnlineButton
          label={t('exports.start')}
          isLoading={isSubmitting}
          disabled={checkQuery.data?.missing_accounts.length !== 0}
          onPress={() => onSubmit({ month, period })}
        />
      }
    >
      <Text variant="caption" tone="neutral">
        {t('exports.accounting.contents')}
      </Text>
      <QueryView query={checkQuery}>
        {(check) => <CheckResult check={check} onOpenList={openList} />}
      </QueryView>
    </OptionSheet>
  );
}

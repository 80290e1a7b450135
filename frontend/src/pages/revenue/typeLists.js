import { t } from 'i18next';

import { SwitchField } from '../../components';
import { getToday } from '../../utils/dates';
import { joinParts } from '../../utils/text';
import { VatRateField } from '../accounting/components/VatRateField';
import { formatVatRate, getVatRates } from '../accounting/vat';

function RevenueTypeFields() {
  return (
    <>
      <VatRateField />
      <SwitchField
        name="is_sales"
        label={t('revenueTypes.isSales')}
        description={t('revenueTypes.isSalesHint')}
      />
    </>
  );
}

function PaymentTypeFields() {
  return (
    <SwitchField
      name="is_cash"
      label={t('paymentTypes.isCash')}
      description={t('paymentTypes.isCashHint')}
    />
  );
}

/** @type {import('../accounting/hooks').ItemList} */
export const REVENUE_TYPE_LIST = {
  path: '/revenue/types',
  resource: 'revenue',
  textKey: 'revenueTypes',
  formRoute: 'RevenueTypeForm',
  icon: 'chart-line',
  permission: 'manage_entity',
  defaultValues: { vat_rate: getVatRates(getToday())[0], is_sales: true },
  Fields: RevenueTypeFields,
  describeItem: (type) =>
    joinParts(formatVatRate(type.vat_rate), !type.is_sales && t('revenue.notSales')),
  getItemIcon: (type) => (type.is_sales ? undefined : 'hand-coin-outline'),
};

/** @type {import('../accounting/hooks').ItemList} */
export const PAYMENT_TYPE_LIST = {
  path: '/revenue/payment-types',
  resource: 'revenue',
  textKey: 'paymentTypes',
  formRoute: 'PaymentTypeForm',
  icon: 'credit-card-outline',
  permission: 'manage_entity',
  defaultValues: { is_cash: false },
  Fields: PaymentTypeFields,
  describeItem: (type) => type.is_cash && t('paymentTypes.isCash'),
  getItemIcon: (type) => (type.is_cash ? 'cash' : undefined),
};

import { VatRateField } from './components/VatRateField';
import { formatVatRate, getVatRates } from './vat';
import { getToday } from '../../utils/dates';

const CATEGORY_ICONS = {
  material: 'package-variant-closed',
  goods: 'cart-outline',
  staff: 'account-group-outline',
  cleaning: 'spray-bottle',
  fuel: 'gas-station-outline',
  office: 'printer-outline',
  postage: 'email-outline',
  sales: 'storefront-outline',
  transfer: 'bank-outline',
};

/** @type {import('./hooks').ItemList} */
export const CATEGORY_LIST = {
  path: '/categories',
  resource: 'accounting',
  textKey: 'categories',
  formRoute: 'CategoryForm',
  icon: 'tag-outline',
  permission: 'manage_accounting',
  defaultValues: { vat_rate: getVatRates(getToday())[0] },
  Fields: VatRateField,
  describeItem: (category) => formatVatRate(category.vat_rate),
  getItemIcon: (category) => CATEGORY_ICONS[category.key],
};

import * as translations from './locales';
import { RevenueDayScreen } from './RevenueDayScreen';
import { RevenueDaysScreen } from './RevenueDaysScreen';
import { RevenueScreen } from './RevenueScreen';
import { PAYMENT_TYPE_LIST, REVENUE_TYPE_LIST } from './typeLists';
import { ItemFormScreen } from '../accounting/ItemFormScreen';
import { ItemListScreen } from '../accounting/ItemListScreen';

export const revenueFeature = {
  translations,
  moduleScreens: { Revenue: RevenueScreen },
  stackScreens: {
    RevenueDay: RevenueDayScreen,
    RevenueDays: RevenueDaysScreen,
    RevenueTypes: () => <ItemListScreen list={REVENUE_TYPE_LIST} />,
    RevenueTypeForm: () => <ItemFormScreen list={REVENUE_TYPE_LIST} />,
    PaymentTypes: () => <ItemListScreen list={PAYMENT_TYPE_LIST} />,
    PaymentTypeForm: () => <ItemFormScreen list={PAYMENT_TYPE_LIST} />,
  },
};

import { AdjustmentFormScreen } from './AdjustmentFormScreen';
import * as translations from './locales';
import { MonthScreen } from './MonthScreen';

export const balancesFeature = {
  translations,
  stackScreens: { Month: MonthScreen, BalanceAdjustmentForm: AdjustmentFormScreen },
};

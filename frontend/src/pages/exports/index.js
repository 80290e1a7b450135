import { ExportsScreen } from './ExportsScreen';
import * as translations from './locales';
import { PaymentFileScreen } from './PaymentFileScreen';

export const exportsFeature = {
  translations,
  stackScreens: { Exports: ExportsScreen, PaymentFile: PaymentFileScreen },
};

import { HolidaysScreen } from './HolidaysScreen';
import * as translations from './locales';
import { WorkingTimeModelFormScreen } from './WorkingTimeModelFormScreen';
import { WorkingTimeModelsScreen } from './WorkingTimeModelsScreen';

export const workingTimeFeature = {
  translations,
  stackScreens: {
    Holidays: HolidaysScreen,
    WorkingTimeModelForm: WorkingTimeModelFormScreen,
    WorkingTimeModels: WorkingTimeModelsScreen,
  },
};

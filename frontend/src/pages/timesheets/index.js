import * as translations from './locales';
import { TimesheetsScreen } from './TimesheetsScreen';
import { WeekScreen } from './WeekScreen';

export const timesheetsFeature = {
  translations,
  moduleScreens: { Timesheets: TimesheetsScreen },
  stackScreens: { Week: WeekScreen },
  linkRoutes: { week: 'Week' },
};

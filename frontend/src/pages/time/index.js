import { clockQueueHandler } from './clockQueue';
import * as translations from './locales';
import { TimeClockScreen } from './TimeClockScreen';
import { TimeEntryFormScreen } from './TimeEntryFormScreen';

export const timeFeature = {
  translations,
  moduleScreens: { TimeClock: TimeClockScreen },
  stackScreens: { TimeEntryForm: TimeEntryFormScreen },
  queueHandlers: { clock: clockQueueHandler },
};

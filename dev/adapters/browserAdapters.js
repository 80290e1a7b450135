import AsyncStorage from '@react-native-async-storage/async-storage';

import { appearance } from './appearance';
import { DateTimePicker } from './DateTimePicker';
import { files } from './files';
import { PageViewer } from './PageViewer';
import { pickers } from './pickers';
import { printer } from './printer';
import { reminders } from './reminders';
import { sharing } from './sharing';

/** Browser stubs of frontend/src/adapters/nativeAdapters.js. */
export const browserAdapters = {
  // The browser tests set RAPPO_API_URL, because their server's port differs on each run.
  httpConfig: { baseURL: window.RAPPO_API_URL ?? process.env.EXPO_PUBLIC_API_URL },
  secureStorage: AsyncStorage,
  DateTimePicker,
  PageViewer,
  appearance,
  files,
  pickers,
  printer,
  reminders,
  sharing,
};

import AsyncStorage from '@react-native-async-storage/async-storage';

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
  files,
  pickers,
  sharing,
  printer,
  reminders,
};

import AsyncStorage from '@react-native-async-storage/async-storage';

import { DateTimePicker } from './DateTimePicker';
import { printer } from './printer';

/** Browser stubs of frontend/src/adapters/nativeAdapters.js. */
export const browserAdapters = {
  // The browser tests set RAPPO_API_URL, because their server's port differs on each run.
  httpConfig: { baseURL: window.RAPPO_API_URL ?? process.env.EXPO_PUBLIC_API_URL },
  secureStorage: AsyncStorage,
  DateTimePicker,
  printer,
};

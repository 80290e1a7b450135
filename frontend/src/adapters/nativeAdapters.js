import { appearance } from './appearance';
import { DateTimePicker } from './DateTimePicker';
import { files } from './files';
import { PageViewer } from './PageViewer';
import { pickers } from './pickers';
import { printer } from './printer';
import { reminders } from './reminders';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';

export const nativeAdapters = {
  httpConfig: { baseURL: process.env.EXPO_PUBLIC_API_URL },
  secureStorage,
  DateTimePicker,
  PageViewer,
  appearance,
  files,
  pickers,
  printer,
  reminders,
  sharing,
};

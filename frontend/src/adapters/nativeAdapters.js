import { DateTimePicker } from './DateTimePicker';
import { secureStorage } from './secureStorage';

export const nativeAdapters = {
  httpConfig: { baseURL: process.env.EXPO_PUBLIC_API_URL },
  secureStorage,
  DateTimePicker,
};

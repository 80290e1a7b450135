import * as translations from './locales';
import { NotificationsScreen } from './NotificationsScreen';

export const notificationsFeature = {
  translations,
  stackScreens: { Notifications: NotificationsScreen },
  linkRoutes: { notifications: 'Notifications' },
};

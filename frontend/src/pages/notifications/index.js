import * as translations from './locales';

export const notificationsFeature = { translations };

import * as translations from './locales';

export const revenueFeature = { translations, moduleScreens: { Revenue: () => null } };

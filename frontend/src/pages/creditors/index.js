import * as translations from './locales';

export const creditorsFeature = { translations, moduleScreens: { Creditors: () => null } };

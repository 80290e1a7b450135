import * as translations from './locales';

export const cashFeature = { translations, moduleScreens: { CashBook: () => null } };

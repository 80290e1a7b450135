import * as translations from './locales';

export const absencesFeature = { translations, moduleScreens: { Reports: () => null } };

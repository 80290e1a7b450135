import * as translations from './locales';

export const documentsFeature = { translations, moduleScreens: { Documents: () => null } };

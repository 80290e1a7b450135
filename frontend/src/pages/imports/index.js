import * as translations from './locales';

export const importsFeature = { translations };

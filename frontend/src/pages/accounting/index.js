import * as translations from './locales';

export const accountingFeature = { translations };

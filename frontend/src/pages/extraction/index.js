import * as translations from './locales';

export const extractionFeature = { translations };

import * as translations from './locales';

export const profileFeature = { translations };

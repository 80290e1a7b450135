import * as translations from './locales';

export const workingTimeFeature = { translations };

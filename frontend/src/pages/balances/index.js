import * as translations from './locales';

export const balancesFeature = { translations };

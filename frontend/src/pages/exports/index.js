import * as translations from './locales';

export const exportsFeature = { translations };

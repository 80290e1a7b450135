import * as translations from './locales';

export const commentsFeature = { translations };

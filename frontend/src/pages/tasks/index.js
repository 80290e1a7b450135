import * as translations from './locales';

export const tasksFeature = { translations, moduleScreens: { Tasks: () => null } };

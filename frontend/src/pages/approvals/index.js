import * as translations from './locales';

export const approvalsFeature = { translations, moduleScreens: { Approvals: () => null } };

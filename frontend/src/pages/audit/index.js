import * as translations from './locales';

export const auditFeature = { translations, moduleScreens: { AuditLog: () => null } };

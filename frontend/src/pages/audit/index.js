import { AuditLogScreen } from './AuditLogScreen';
import * as translations from './locales';

export const auditFeature = { translations, moduleScreens: { AuditLog: AuditLogScreen } };

import { t } from 'i18next';

import { joinParts } from '../../utils/text';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;
const EXTENSIONS_BY_MIME = {
  'application/pdf': ['.pdf'],
  'image/jpeg': ['.jpg', '.jpeg'],
  'image/png': ['.png'],
  'image/heic': ['.heic', '.heif'],
};

/** Admins see every document. */
export const SHAREABLE_ROLES = ['trustee', 'manager', 'employee'];

export function isPdf(document) {
  return document.mime === 'application/pdf';
}

export function formatFileSize(byteCount) {
  return byteCount < 1000 * KILOBYTE
    ? t('documents.kilobytes', { size: Math.ceil(byteCount / KILOBYTE) })
    : t('documents.megabytes', { size: (byteCount / MEGABYTE).toFixed(1) });
}

/** Returns a text such as `14 pages · 1.2 MB`. */
export function describeFile(document) {
  const pdfLabel = document.page_count
    ? t('documents.pageCount', { count: document.page_count })
    : 'PDF';
  return joinParts(
    isPdf(document) ? pdfLabel : t('documents.image'),
    formatFileSize(document.size_bytes),
  );
}

/** Returns the short label of who a document is shared with, or null if it is not shared. */
export function describeSharing({ visible_roles, visible_user_ids, approver_ids }) {
  const roles = SHAREABLE_ROLES.filter((role) => visible_roles.includes(role));
  if (roles.length === SHAREABLE_ROLES.length) return t('documents.everyone');
  const labels = roles.map((role) => t(`documents.roles.${role}`));
  const userCount = new Set([...visible_user_ids, ...approver_ids]).size;
  if (userCount > 0) labels.push(t('documents.personCount', { count: userCount }));
  return labels.join(', ') || null;
}

/** Returns the name, with the extension of the content type added if it has another or none. */
export function getShareFileName({ name, mime }) {
  const extensions = EXTENSIONS_BY_MIME[mime];
  const hasExtension = extensions.some((extension) => name.toLowerCase().endsWith(extension));
  return hasExtension ? name : name + extensions[0];
}

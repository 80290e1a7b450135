import { t } from 'i18next';

import { joinParts } from '../../utils/text';
import { listEventDetails } from '../audit/eventTexts';

const ACTIONS_THAT_SET_APPROVERS = ['created', 'updated'];

export function formatHistoryTitle({ action, payload }) {
  return t(`approvals.events.${action}`, { step: payload.step });
}

export function listHistoryDetails(event) {
  if (!ACTIONS_THAT_SET_APPROVERS.includes(event.action)) return listEventDetails(event);
  const names = event.payload.approvers?.join(' → ');
  return [t('approvals.approverOrder', { names }), ...listEventDetails(event)];
}

/** A payload that was changed in the database may lack its documents. */
export function listPinnedDocuments({ payload }) {
  return payload.documents ?? [];
}

/** Splits a SHA-256 into groups of eight digits, so that it wraps and can be compared by eye. */
export function formatHash(sha256) {
  return sha256.replace(/.{8}(?=.)/g, '$& ');
}

/** Returns the title and the detail line of the verification's result. */
export function describeVerification({ is_intact, is_log_intact, documents, events }) {
  if (is_intact) {
    return {
      title: t('approvals.intact'),
      subtitle: t('approvals.checkedCounts', {
        documents: t('approvals.documentCount', { count: documents.length }),
        events: t('approvals.eventCount', { count: events.length }),
      }),
    };
  }
  const changedCount = documents.filter((document) => !document.is_intact).length;
  return {
    title: t('approvals.notIntact'),
    subtitle: joinParts(
      changedCount > 0 && t('approvals.changedDocumentCount', { count: changedCount }),
      !is_log_intact && t('auditLog.brokenTitle'),
    ),
  };
}

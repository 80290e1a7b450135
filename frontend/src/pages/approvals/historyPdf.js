import { t } from 'i18next';

import {
  describeVerification,
  formatHistoryTitle,
  listHistoryDetails,
  listPinnedDocuments,
} from './historyTexts';
import { html } from '../../pdf/html';
import { renderStats, sharePdf } from '../../pdf/sharePdf';
import { formatTimestamp } from '../../utils/dateFormats';

function renderDocument({ name, sha256 }) {
  return html`<div>${name}<br /><code class="muted">${sha256}</code></div>`;
}

function renderEventRow(event) {
  return html`<tr>
    <td>${formatTimestamp(event.at)}<br /><span class="muted">${event.actor.name}</span></td>
    <td>
      <strong>${formatHistoryTitle(event)}</strong>
      ${listHistoryDetails(event).map((line) => html`<div>${line}</div>`)}
      ${listPinnedDocuments(event).map(renderDocument)}
    </td>
  </tr>`;
}

function renderCheckRow(document) {
  return html`<tr>
    <td>${renderDocument(document)}</td>
    <td class="number">
      <strong
        >${document.is_intact ? t('approvals.fileIntact') : t('approvals.fileChanged')}</strong
      >
    </td>
  </tr>`;
}

export function shareHistoryPdf(entityName, approval, history) {
  const verification = describeVerification(history);
  const stats = [
    { label: t('approvals.status'), value: t(`approvals.statuses.${approval.status}`) },
    { label: t('approvals.type'), value: t(`approvals.types.${approval.type}`) },
    { label: t('approvals.requester'), value: approval.requester.name },
  ];
  const body = html`${renderStats(stats)}
    <p>${approval.description}</p>
    <h2>${t('approvals.history')}</h2>
    <table>
      ${history.events.map(renderEventRow)}
    </table>
    <h2>${t('approvals.checkedAt', { time: history.checked_at })}</h2>
    <p><strong>${verification.title}</strong><br />${verification.subtitle}</p>
    <table>
      ${history.documents.map(renderCheckRow)}
    </table>
    <p class="muted">${t('approvals.hashExplanation')}</p>`;
  return sharePdf({ entityName, title: approval.title, subtitle: t('approvals.pdfTitle'), body });
}

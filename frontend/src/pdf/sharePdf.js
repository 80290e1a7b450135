import { t } from 'i18next';

import { html } from './html';
import { adapters } from '../adapters/registry';
import { getLanguage } from '../i18n/language';
import { LIGHT_PALETTE as palette } from '../theme/palettes';

const STYLE_SHEET = html`<style>
  @page {
    size: A4;
    margin: 36pt;
  }
  body {
    margin: 0;
    color: ${palette.text};
    font:
      12px/1.45 -apple-system,
      Roboto,
      Helvetica,
      sans-serif;
    -webkit-print-color-adjust: exact;
  }
  header {
    margin-bottom: 18px;
    padding-bottom: 12px;
    border-bottom: 2px solid ${palette.brand};
  }
  header strong {
    color: ${palette.brand};
  }
  h1 {
    margin: 2px 0;
    font-size: 24px;
  }
  h2 {
    margin: 20px 0 6px;
    font-size: 15px;
    break-after: avoid;
  }
  table {
    width: 100%;
    border-collapse: collapse;
  }
  tr {
    break-inside: avoid;
  }
  th,
  td {
    padding: 4px 6px;
    border-bottom: 1px solid ${palette.hairline};
    text-align: left;
    vertical-align: top;
  }
  th,
  .total td {
    background: ${palette.inset};
    font-weight: 600;
  }
  footer {
    margin-top: 18px;
    font-size: 10px;
  }
  .number {
    text-align: right;
    white-space: nowrap;
    font-variant-numeric: tabular-nums;
  }
  .muted {
    color: ${palette.textSecondary};
  }
  .stats {
    display: flex;
    gap: 8px;
    margin: 12px 0;
  }
  .stats div {
    flex: 1;
    padding: 8px 12px;
    border-radius: 8px;
    background: ${palette.inset};
  }
  .stats strong {
    display: block;
    font-size: 15px;
  }
</style>`;

/** The PDF counterpart of `StatStrip`. */
export function renderStats(stats) {
  const cells = stats.map(
    ({ label, value }) =>
      html`<div><span class="muted">${label}</span><strong>${value}</strong></div>`,
  );
  return html`<div class="stats">${cells}</div>`;
}

/** Prints `body`, the result of an `html` template, and opens the share sheet with the PDF. */
export function sharePdf({ entityName, title, subtitle, body }) {
  const page = html`<!doctype html>
    <html lang="${getLanguage()}">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${STYLE_SHEET}
      </head>
      <body>
        <header>
          <strong>${entityName}</strong>
          <h1>${title}</h1>
          <div class="muted">${subtitle}</div>
        </header>
        ${body}
        <footer class="muted">${t('common.pdfFooter', { time: new Date() })}</footer>
      </body>
    </html>`;
  return adapters.printer.sharePdf(page.text, `${title} ${subtitle}.pdf`);
}

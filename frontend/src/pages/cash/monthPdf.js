import { t } from 'i18next';

import {
  buildMonthStats,
  describeEntryKind,
  describeMonthClose,
  getEntryTitle,
  isReceiptMissing,
} from './formatting';
import { html } from '../../pdf/html';
import { renderStats } from '../../pdf/sharePdf';
import { formatDay, formatMonth } from '../../utils/dateFormats';
import { formatAmount, sumAmounts } from '../../utils/money';
import { joinParts } from '../../utils/text';
import { calculateIncludedVat } from '../accounting/vat';

function renderAmountCell(amount) {
  return html`<td class="number">${amount && formatAmount(amount)}</td>`;
}

function renderFigureCells(entry) {
  if (entry.voided_at) {
    const text = t('cash.pdf.voided', { amount: entry.cash_amount, reason: entry.void_reason });
    return html`<td class="muted" colspan="4">${text}</td>`;
  }
  const cashAmount = entry.cash_amount.replace('-', '');
  const vatLines = entry.vat_lines.map(
    ({ rate, amount }) =>
      html`<div>
        <span class="muted">${rate}%</span> ${formatAmount(calculateIncludedVat(amount, rate))}
      </div>`,
  );
  return [
    html`<td class="number">${vatLines}</td>`,
    renderAmountCell(entry.direction === 'in' && cashAmount),
    renderAmountCell(entry.direction === 'out' && cashAmount),
    renderAmountCell(entry.balance),
  ];
}

function renderEntryRow(entry) {
  const note = joinParts(
    describeEntryKind(entry),
    isReceiptMissing(entry) && t('cash.filters.missing_receipt'),
  );
  return html`<tr>
    <td class="number">${entry.number}</td>
    <td>${formatDay(entry.date)}</td>
    <td style="overflow-wrap: anywhere">
      ${entry.voided_at ? html`<s>${getEntryTitle(entry)}</s>` : getEntryTitle(entry)}
      <div class="muted">${note}</div>
    </td>
    ${renderFigureCells(entry)}
  </tr>`;
}

function renderEntryTable(entries, figures) {
  const totals = [figures.income, figures.expenses, figures.closing_balance];
  return html`<table>
    <thead>
      <tr>
        <th class="number">${t('cash.pdf.number')}</th>
        <th>${t('cash.date')}</th>
        <th>${t('cash.description')}</th>
        <th class="number">${t('accounting.vat.title')}</th>
        <th class="number">${t('cash.income')}</th>
        <th class="number">${t('cash.expenses')}</th>
        <th class="number">${t('cash.pdf.balance')}</th>
      </tr>
    </thead>
    <tbody>
      <tr>
        <td colspan="2"></td>
        <td colspan="4">${t('cash.openingBalance.title')}</td>
        ${renderAmountCell(figures.opening_balance)}
      </tr>
      ${entries.map(renderEntryRow)}
      <tr class="total">
        <td colspan="4">${t('cash.pdf.total')}</td>
        ${totals.map(renderAmountCell)}
      </tr>
    </tbody>
  </table>`;
}

function describeVatTotals(entries) {
  const sumVat = (direction) =>
    sumAmounts(
      entries
        .filter((entry) => entry.direction === direction && !entry.voided_at)
        .map((entry) => entry.vat_amount),
    ).toFixed(2);
  return t('cash.pdf.vatTotals', { income: sumVat('in'), expenses: sumVat('out') });
}

/** Returns the `title`, `subtitle` and `body` for `sharePdf`. */
export function buildMonthDocument(book, { month, close, figures, entries }) {
  const closingStat = {
    label: t('cash.closingBalance'),
    value: formatAmount(figures.closing_balance),
  };
  const status = joinParts(
    book.account_number && t('accounting.account', { number: book.account_number }),
    close ? describeMonthClose(close) : t('cash.pdf.provisional'),
  );
  return {
    title: t('menu.CashBook'),
    subtitle: joinParts(formatMonth(month), book.name),
    body: html`${renderStats([...buildMonthStats(figures), closingStat])}
      <p class="muted">${status}</p>
      ${renderEntryTable(entries, figures)}
      <p class="muted">${describeVatTotals(entries)}</p>`,
  };
}

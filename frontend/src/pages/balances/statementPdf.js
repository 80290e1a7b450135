import { t } from 'i18next';

import { listBalanceLines, listStats } from './monthFigures';
import { html } from '../../pdf/html';
import { renderStats, sharePdf } from '../../pdf/sharePdf';
import { formatDay, formatDayTitle, formatMonth } from '../../utils/dateFormats';
import { getWeekNumber, parseIsoWeek } from '../../utils/dates';
import { formatHours, formatSignedHours } from '../../utils/hours';
import { joinParts } from '../../utils/text';
import { formatDayCount } from '../absences/days';
import { LEAVE_ACCOUNTS } from '../absences/kinds';
import { formatWorkload } from '../employees/formatWorkload';
import { formatCreditKind } from '../time/creditTexts';
import { formatTimeRange } from '../time/entryTexts';
import { listSupplements } from '../time/supplements';

const HOUR_COLUMNS = {
  target_minutes: 'weeks.target',
  worked_minutes: 'weeks.worked',
  credited_minutes: 'weeks.credited',
};

// Small enough for a month of single shifts to fit on one page with its signatures.
const STYLE_SHEET = html`<style>
  table {
    font-size: 9.5px;
    line-height: 1.35;
  }
  th,
  td {
    padding: 1.5px 6px;
  }
  .columns {
    display: flex;
    align-items: flex-start;
    gap: 20px;
    margin-top: 12px;
    break-inside: avoid;
  }
  .signature {
    flex: 1;
    margin-top: 32px;
    padding-top: 3px;
    border-top: 1px solid;
    font-size: 10px;
  }
</style>`;

function renderTimeRanges(intervals) {
  return intervals.map((interval) => html`<div>${formatTimeRange(interval)}</div>`);
}

function renderHourCells(period) {
  return Object.keys(HOUR_COLUMNS).map(
    (key) => html`<td class="number">${period[key] > 0 && formatHours(period[key])}</td>`,
  );
}

function formatRemarks(day) {
  const absences = day.credits
    .filter((credit) => credit.kind !== 'public_holiday' || !day.holiday_name)
    .map(({ kind, days }) =>
      days < 1 ? `${formatCreditKind(kind)} ${Math.round(days * 100)}%` : formatCreditKind(kind),
    );
  return joinParts(day.holiday_name, ...absences, day.is_missing && t('months.states.missing'));
}

function renderDays(statement) {
  const rows = statement.days.map(
    (day) =>
      html`<tr>
        <td class="muted">${formatDayTitle(day.date, 'weekdayShort')}</td>
        <td>${formatDay(day.date)}</td>
        <td>${renderTimeRanges(day.entries)}</td>
        <td>${renderTimeRanges(day.entries.flatMap((entry) => entry.pauses))}</td>
        <td>${formatRemarks(day)}</td>
        ${renderHourCells(day)}
      </tr>`,
  );
  return html`<table>
    <thead>
      <tr>
        <th colspan="2">${t('entries.date')}</th>
        <th>${t('statement.times')}</th>
        <th>${t('statement.pauses')}</th>
        <th>${t('statement.remarks')}</th>
        ${Object.values(HOUR_COLUMNS).map((key) => html`<th class="number">${t(key)}</th>`)}
      </tr>
    </thead>
    ${rows}
    <tr class="total">
      <td colspan="5">${t('statement.total')}</td>
      ${renderHourCells(statement)}
    </tr>
  </table>`;
}

function renderLines(title, lines) {
  if (lines.length === 0) return false;
  const rows = lines.map(
    ({ label, details, value, isTotal }) =>
      html`<tr class="${isTotal && 'total'}">
        <td>${label} <span class="muted">${details}</span></td>
        <td class="number">${value}</td>
      </tr>`,
  );
  return html`<table>
    <tr>
      <th colspan="2">${title}</th>
    </tr>
    ${rows}
  </table>`;
}

function listAbsenceLines(statement) {
  const creditLines = statement.credits.map(({ kind, days, minutes }) => ({
    label: formatCreditKind(kind),
    value: joinParts(formatDayCount(days), minutes > 0 && formatHours(minutes)),
  }));
  const leaveLines = LEAVE_ACCOUNTS.filter((account) => statement[`${account}_days_left`]).map(
    (account) => ({
      label: t(`statement.daysLeft.${account}`),
      value: formatDayCount(statement[`${account}_days_left`]),
      isTotal: true,
    }),
  );
  return [...creditLines, ...leaveLines];
}

function describeApproval(weeks) {
  const numbers = weeks
    .filter((week) => week.status !== 'approved')
    .map((week) => getWeekNumber(parseIsoWeek(week.week)));
  return (
    numbers.length > 0 &&
    t('statement.notApproved', { count: numbers.length, numbers: numbers.join(', ') })
  );
}

/** @param {import('../../api/schema').MonthlyStatement} statement */
export function shareStatementPdf(entityName, statement) {
  const balanceLines = listBalanceLines(statement).map((line) => ({
    ...line,
    value: formatSignedHours(line.minutes),
  }));
  const workload = { label: t('statement.workload'), value: formatWorkload(statement) };
  const body = html`${STYLE_SHEET}
    ${renderStats([workload, ...listStats(statement), ...balanceLines.slice(-1).map(({ value }) => ({ label: t('weeks.balance'), value }))])}
    ${renderDays(statement)}
    <div class="columns">
      ${renderLines(t('balances.title'), balanceLines)}
      ${renderLines(t('months.absences'), listAbsenceLines(statement))}
      ${renderLines(t('months.supplements'), listSupplements(statement))}
    </div>
    <div class="columns muted">${describeApproval(statement.weeks)}</div>
    <div class="columns">
      <div class="signature">${t('statement.signature', { name: statement.employee.name })}</div>
      <div class="signature">${t('statement.signature', { name: entityName })}</div>
    </div>`;
  return sharePdf({
    entityName,
    title: t('statement.title'),
    subtitle: joinParts(statement.employee.name, formatMonth(statement.month)),
    body,
  });
}

import { t } from 'i18next';

import { buildChartGeometry, getSeriesColor } from './chartGeometry';
import {
  formatChange,
  formatOptionalAmount,
  formatPeriod,
  formatPeriodStart,
  listTypeShares,
} from './reportTexts';
import { html } from '../../pdf/html';
import { renderStats, sharePdf } from '../../pdf/sharePdf';
import { LIGHT_PALETTE as palette } from '../../theme/palettes';
import { formatDay, formatWeek } from '../../utils/dateFormats';
import { formatAmount, formatFrancs } from '../../utils/money';

const CHART_WIDTH = 700;
const CHART_HEIGHT = 220;

function renderChart(report, interval) {
  const geometry = buildChartGeometry(report, CHART_WIDTH, CHART_HEIGHT);
  const gridLines = geometry.yTicks.map(
    ({ y, label }) =>
      html`<path
          d="M${geometry.plot.left} ${y}H${geometry.plot.right}"
          stroke="${palette.hairline}"
        /><text y="${y + 4}">${label}</text>`,
  );
  const labels = geometry.xLabelIndexes.map(
    (index) =>
      html`<text x="${geometry.getX(index)}" y="${CHART_HEIGHT - 4}" text-anchor="middle"
        >${formatPeriodStart(report.period_starts[index], interval)}</text
      >`,
  );
  const lines = report.locations.map(
    ({ amounts }, index) =>
      html`<path
        d="${geometry.buildLinePath(amounts)}"
        fill="none"
        stroke="${getSeriesColor(palette, index)}"
        stroke-width="2"
        stroke-linecap="round"
      />`,
  );
  return html`<svg
    viewBox="0 0 ${CHART_WIDTH} ${CHART_HEIGHT}"
    font-size="11"
    fill="${palette.textSecondary}"
  >
    ${gridLines}${labels}${lines}
  </svg>`;
}

/** Each row is a label followed by figures. */
function renderTable(title, columnTitles, rows) {
  const renderRow = ([label, ...figures]) =>
    html`<tr>
      <td>${label}</td>
      ${figures.map((figure) => html`<td class="number">${figure}</td>`)}
    </tr>`;
  return html`<h2>${title}</h2>
    <table>
      <thead>
        <tr>
          <th></th>
          ${columnTitles.map((columnTitle) => html`<th class="number">${columnTitle}</th>`)}
        </tr>
      </thead>
      ${rows.map(renderRow)}
    </table>`;
}

function renderLocations({ locations }) {
  const rows = locations.map((item, index) => [
    html`<span style="color: ${getSeriesColor(palette, index)}">●</span> ${item.name}`,
    formatAmount(item.total),
    formatOptionalAmount(item.previous_total),
    formatChange(item.change_pct),
    item.missing_dates.length,
  ]);
  return renderTable(
    t('locations.title'),
    ['CHF', t('revenue.previousYear'), t('revenue.change'), t('revenue.missingDayCount')],
    rows,
  );
}

function renderSplit(report, kind) {
  const rows = listTypeShares(report.type_totals, kind).map((share) => [
    kind === 'revenue' && !share.is_sales
      ? `${share.type_name} (${t('revenue.notSales')})`
      : share.type_name,
    formatAmount(share.amount),
    share.sharePct,
  ]);
  return renderTable(t(`revenue.splits.${kind}`), ['CHF', '%'], rows);
}

function renderPeriods({ period_starts: periodStarts, locations }, interval) {
  const rows = periodStarts.map((day, index) => [
    interval === 'week' ? formatWeek(day) : `${formatDay(day, 'weekdayShort')} ${formatDay(day)}`,
    ...locations.map(({ amounts }) => formatOptionalAmount(amounts[index])),
  ]);
  return renderTable(
    t(`revenue.intervals.${interval}`),
    locations.map((item) => item.name),
    rows,
  );
}

export function shareRevenuePdf({ entityName, report, period, interval }) {
  const stats = [
    { label: t('menu.Revenue'), value: formatFrancs(report.total) },
    { label: t('revenue.previousYear'), value: formatOptionalAmount(report.previous_total) },
    { label: t('revenue.change'), value: formatChange(report.change_pct) },
  ];
  const body = html`${renderStats(stats)}${renderChart(report, interval)}${renderLocations(report)}
    <p class="muted">${t('revenue.changeHint')}</p>
    ${renderSplit(report, 'revenue')}${renderSplit(report, 'payment')}${renderPeriods(report, interval)}`;
  return sharePdf({ entityName, title: t('menu.Revenue'), subtitle: formatPeriod(period), body });
}

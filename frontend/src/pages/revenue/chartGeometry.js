/** Coordinates of the sales chart, for the screen and the PDF. Amounts become floats only here. */
const MARGIN = { left: 36, right: 20, top: 10, bottom: 24 };
const MAX_X_LABEL_COUNT = 5;
// A small circle around the current point, for a single day between two gaps.
const DOT_PATH = 'm-3 0a3 3 0 1 0 6 0a3 3 0 1 0 -6 0';

function roundUpScale(value) {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return [1, 2, 3, 4, 5, 6, 8, 10].find((factor) => factor * magnitude >= value) * magnitude;
}

function formatTick(value) {
  if (value >= 1e6) return `${value / 1e6}M`;
  return value >= 1e3 ? `${value / 1e3}k` : String(value);
}

/** Splits `amounts` at each null, so that a missing day is a gap. Returns lists of indexes. */
function listSegments(amounts) {
  const segments = [];
  amounts.forEach((amount, index) => {
    if (amount === null) return;
    if (index === 0 || amounts[index - 1] === null) segments.push([]);
    segments.at(-1).push(index);
  });
  return segments;
}

export function buildChartGeometry(report, width, height) {
  const lastIndex = report.period_starts.length - 1;
  const maxAmounts = report.locations.map((item) =>
    Math.max(...item.amounts, ...item.previous_amounts),
  );
  const maxValue = roundUpScale(Math.max(100, ...maxAmounts));
  const plot = {
    left: MARGIN.left,
    right: width - MARGIN.right,
    top: MARGIN.top,
    bottom: height - MARGIN.bottom,
  };
  const stepWidth = (plot.right - plot.left) / Math.max(1, lastIndex);
  const labelStep = Math.ceil((lastIndex + 1) / MAX_X_LABEL_COUNT);
  const getX = (index) => plot.left + index * stepWidth;
  const getY = (amount) => plot.bottom - (Number(amount) / maxValue) * (plot.bottom - plot.top);

  function buildPath(amounts, closeSegment) {
    const formatPoint = (index) => `${getX(index).toFixed(1)} ${getY(amounts[index]).toFixed(1)}`;
    return listSegments(amounts)
      .map((indexes) => `M${indexes.map(formatPoint).join('L')}${closeSegment(indexes)}`)
      .join('');
  }

  return {
    plot,
    getX,
    getY,
    getIndex: (x) => Math.min(lastIndex, Math.max(0, Math.round((x - plot.left) / stepWidth))),
    yTicks: [0, maxValue / 2, maxValue].map((value) => ({
      y: getY(value),
      label: formatTick(value),
    })),
    xLabelIndexes: [...report.period_starts.keys()].filter((index) => index % labelStep === 0),
    buildLinePath: (amounts) =>
      buildPath(amounts, (indexes) => (indexes.length > 1 ? '' : DOT_PATH)),
    buildAreaPath: (amounts) =>
      buildPath(amounts, ([firstIndex]) => `V${plot.bottom}H${getX(firstIndex).toFixed(1)}Z`),
  };
}

export function getSeriesColor(palette, locationIndex) {
  return palette.chartSeries[locationIndex % palette.chartSeries.length];
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Circle,
  Defs,
  G,
  Line,
  LinearGradient,
  Path,
  Stop,
  Svg,
  Text as SvgText,
} from 'react-native-svg';

import { ChartTooltip } from './ChartTooltip';
import { TEXT_VARIANTS, usePalette } from '../../../theme';
import { buildChartGeometry, getSeriesColor } from '../chartGeometry';
import { formatOptionalAmount, formatPeriodStart } from '../reportTexts';

const CHART_HEIGHT = 210;
const LINE_PROPS = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' };

function Axes({ geometry, formatLabel }) {
  const palette = usePalette();
  const { plot } = geometry;
  const textProps = {
    fill: palette.textSecondary,
    fontFamily: TEXT_VARIANTS.small.fontFamily,
    fontSize: 11,
  };
  return (
    <>
      {geometry.yTicks.map(({ y, label }) => (
        <G key={label}>
          <Line x1={plot.left} x2={plot.right} y1={y} y2={y} stroke={palette.hairline} />
          <SvgText x={0} y={y + 4} {...textProps}>
            {label}
          </SvgText>
        </G>
      ))}
      {geometry.xLabelIndexes.map((index) => (
        <SvgText
          key={index}
          x={geometry.getX(index)}
          y={CHART_HEIGHT - 4}
          textAnchor="middle"
          {...textProps}
        >
          {formatLabel(index)}
        </SvgText>
      ))}
    </>
  );
}

function Series({ geometry, locations, comparedLocation, selectedIndex }) {
  const palette = usePalette();
  const comparedColor = getSeriesColor(palette, locations.indexOf(comparedLocation));
  return (
    <>
      <Defs>
        <LinearGradient id="area" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={comparedColor} stopOpacity={0.24} />
          <Stop offset="1" stopColor={comparedColor} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={geometry.buildAreaPath(comparedLocation.amounts)} fill="url(#area)" />
      <Path
        d={geometry.buildLinePath(comparedLocation.previous_amounts)}
        stroke={palette.textSecondary}
        strokeWidth={1.5}
        strokeDasharray="3 5"
        {...LINE_PROPS}
      />
      {locations.map(({ id, amounts }, index) => (
        <G key={id}>
          <Path
            d={geometry.buildLinePath(amounts)}
            stroke={getSeriesColor(palette, index)}
            strokeWidth={amounts.length > 62 ? 1.5 : 3}
            {...LINE_PROPS}
          />
          {amounts[selectedIndex] ? (
            <Circle
              cx={geometry.getX(selectedIndex)}
              cy={geometry.getY(amounts[selectedIndex])}
              r={6}
              fill={getSeriesColor(palette, index)}
              stroke={palette.card}
              strokeWidth={2}
            />
          ) : null}
        </G>
      ))}
    </>
  );
}

/** A line per location, and last year's as dashes for `comparedLocation`. A touch shows the values. */
export function SalesChart({ report, interval, comparedLocation }) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const [selectedIndex, setSelectedIndex] = useState(null);
  const geometry = buildChartGeometry(report, width, CHART_HEIGHT);
  const formatLabel = (index) => formatPeriodStart(report.period_starts[index], interval);
  const selectTouchedPeriod = ({ nativeEvent }) =>
    setSelectedIndex(geometry.getIndex(nativeEvent.locationX));
  const describePeriod = (index) =>
    [
      formatLabel(index),
      ...report.locations.map(
        ({ name, amounts }) => `${name} ${formatOptionalAmount(amounts[index])}`,
      ),
    ].join(', ');

  function selectAdjacentPeriod({ nativeEvent }) {
    const index = (selectedIndex ?? -1) + (nativeEvent.actionName === 'increment' ? 1 : -1);
    if (report.period_starts[index]) setSelectedIndex(index);
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={t('revenue.chart')}
      aria-valuetext={selectedIndex === null ? undefined : describePeriod(selectedIndex)}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={selectAdjacentPeriod}
      style={styles.chart}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={selectTouchedPeriod}
      onResponderMove={selectTouchedPeriod}
    >
      {width > 0 && (
        <Svg width={width} height={CHART_HEIGHT}>
          <Axes geometry={geometry} formatLabel={formatLabel} />
          <Series
            geometry={geometry}
            locations={report.locations}
            comparedLocation={comparedLocation}
            selectedIndex={selectedIndex}
          />
        </Svg>
      )}
      {selectedIndex !== null && (
        <ChartTooltip
          report={report}
          interval={interval}
          index={selectedIndex}
          comparedLocation={comparedLocation}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // With box-only, the locationX of a touch is relative to the chart and not to a line in it.
  chart: { height: CHART_HEIGHT, pointerEvents: 'box-only' },
});

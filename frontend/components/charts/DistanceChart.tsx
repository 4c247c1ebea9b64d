import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Line, Path } from 'react-native-svg';

import { createTicks, getDecimalStep } from '../../domain/chartScale';
import { formatDistance } from '../../domain/format';
import type { DistanceUnit } from '../../domain/models';
import type { SeriesPoint } from '../../domain/timeline';
import { convertMetresToUnit } from '../../domain/units';
import { spacing, useTheme, type ColorName } from '../../theme';
import { SectionHeader } from '../SectionHeader';
import { ChartFrame, type Plot } from './ChartFrame';

const HEIGHT = 140;
const MAX_DISTANCE_TICKS = 5;
const ACCESSIBILITY_STOP_COUNT = 12;

interface DistanceChartProps {
  title: string;
  /** Shown beside the title until a position is selected. */
  summary: string;
  series: SeriesPoint[];
  units: DistanceUnit;
  /** Bottom to top. A value beyond them is drawn at the edge. */
  ticks: number[];
  formatTick: (value: number) => string;
  formatValue: (value: number) => string;
  color: ColorName;
}

/** An area chart of one value along a run. */
export function DistanceChart({
  title,
  summary,
  series,
  units,
  ticks,
  formatTick,
  formatValue,
  color,
}: DistanceChartProps) {
  const { colors } = useTheme();
  const [selectedIndex, setSelectedIndex] = useState(-1);
  const selectedPoint = series[selectedIndex];
  const totalDistanceM = series.at(-1)?.distanceM ?? 0;
  const detail = selectedPoint
    ? `${formatValue(selectedPoint.value)} at ${formatDistance(selectedPoint.distanceM, units)}`
    : summary;

  const getPosition = (plot: Plot, { distanceM, value }: SeriesPoint) => ({
    x: plot.getX(distanceM / totalDistanceM),
    y: Math.min(plot.bottom, Math.max(plot.top, plot.getY(value))),
  });

  const renderSeries = (plot: Plot) => {
    const positions = series.map((point) => getPosition(plot, point));
    const line = `M${positions.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
    const marker = positions[selectedIndex];
    return (
      <>
        <Path
          d={`${line}V${plot.bottom}H${positions[0]?.x}Z`}
          fill={colors[color]}
          fillOpacity={0.18}
        />
        <Path d={line} fill="none" stroke={colors[color]} strokeWidth={2} strokeLinejoin="round" />
        {marker && (
          <>
            <Line x1={marker.x} x2={marker.x} y1={plot.top} y2={plot.bottom} stroke={colors.text} />
            <Circle
              cx={marker.x}
              cy={marker.y}
              r={5}
              fill={colors[color]}
              stroke={colors.surface}
              strokeWidth={2}
            />
          </>
        )}
      </>
    );
  };

  return (
    <View style={styles.section}>
      <SectionHeader title={title} detail={detail} />
      <ChartFrame
        label={`${title} chart`}
        height={HEIGHT}
        xTicks={createDistanceTicks(totalDistanceM, units)}
        yTicks={ticks.map((value) => ({ value, label: formatTick(value) }))}
        itemCount={series.length}
        selectedIndex={Math.max(0, selectedIndex)}
        selectionText={detail}
        accessibilityStep={Math.ceil(series.length / ACCESSIBILITY_STOP_COUNT)}
        onSelect={setSelectedIndex}
      >
        {renderSeries}
      </ChartFrame>
    </View>
  );
}

function createDistanceTicks(totalDistanceM: number, units: DistanceUnit) {
  const totalDistance = convertMetresToUnit(totalDistanceM, units);
  return createTicks(0, totalDistance, getDecimalStep(totalDistance / MAX_DISTANCE_TICKS))
    .filter((distance) => distance > 0 && distance <= totalDistance)
    .map((distance) => ({ value: distance / totalDistance, label: `${distance} ${units}` }));
}

const styles = StyleSheet.create({
  section: { gap: spacing.xxs },
});

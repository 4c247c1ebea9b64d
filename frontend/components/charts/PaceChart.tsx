import { createPaceTicks } from '../../domain/chartScale';
import { formatDuration } from '../../domain/format';
import type { DistanceUnit } from '../../domain/models';
import type { SeriesPoint } from '../../domain/timeline';
import { METRES_PER_UNIT } from '../../domain/units';
import { DistanceChart } from './DistanceChart';

interface PaceChartProps {
  /** Seconds per metre. */
  series: SeriesPoint[];
  units: DistanceUnit;
}

export function PaceChart({ series, units }: PaceChartProps) {
  const unitSeries = series.map((point) => ({
    ...point,
    value: point.value * METRES_PER_UNIT[units],
  }));
  const pacesSec = unitSeries.map((point) => point.value);
  const formatValue = (paceSec: number) => `${formatDuration(paceSec)} /${units}`;

  return (
    <DistanceChart
      title="Pace"
      summary={`Best ${formatValue(Math.min(...pacesSec))}`}
      series={unitSeries}
      units={units}
      ticks={createPaceTicks(pacesSec)}
      formatTick={formatDuration}
      formatValue={formatValue}
      color="path"
    />
  );
}

import { createElevationTicks } from '../../domain/chartScale';
import { formatElevation } from '../../domain/format';
import type { DistanceUnit } from '../../domain/models';
import type { SeriesPoint } from '../../domain/timeline';
import { convertMetresToFeet } from '../../domain/units';
import { DistanceChart } from './DistanceChart';

interface ElevationChartProps {
  /** Metres. */
  series: SeriesPoint[];
  gainM: number;
  units: DistanceUnit;
}

export function ElevationChart({ series, gainM, units }: ElevationChartProps) {
  const unitsPerMetre = units === 'km' ? 1 : convertMetresToFeet(1);
  const altitudesM = series.map((point) => point.value);
  const formatAltitude = (altitudeM: number) => formatElevation(altitudeM, units);

  return (
    <DistanceChart
      title="Elevation"
      summary={`${formatElevation(gainM, units)} climbed`}
      series={series}
      units={units}
      ticks={createElevationTicks(altitudesM, unitsPerMetre)}
      formatTick={formatAltitude}
      formatValue={formatAltitude}
      color="success"
    />
  );
}

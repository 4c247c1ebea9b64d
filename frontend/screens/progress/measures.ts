import { formatBeers, formatDistance, formatInteger, formatMinutes } from '../../domain/format';
import type { DistanceUnit } from '../../domain/models';
import type { BucketTotals } from '../../domain/progress';
import { convertMetresToUnit } from '../../domain/units';

const SECONDS_PER_HOUR = 3600;

/** A total that the chart can show. */
export interface Measure {
  label: string;
  /** In the unit of the chart's axis. */
  getValue(totals: BucketTotals): number;
  formatTotal(totals: BucketTotals): string;
  formatTick(value: number): string;
}

export type MeasureName = 'beers' | 'distance' | 'time';

export const MEASURE_NAMES: MeasureName[] = ['beers', 'distance', 'time'];

export function createMeasures(units: DistanceUnit): Record<MeasureName, Measure> {
  return {
    beers: {
      label: 'Beers',
      getValue: (totals) => totals.beersEarned,
      formatTotal: (totals) => formatBeers(totals.beersEarned),
      formatTick: formatInteger,
    },
    distance: {
      label: 'Distance',
      getValue: (totals) => convertMetresToUnit(totals.distanceM, units),
      formatTotal: (totals) => formatDistance(totals.distanceM, units),
      formatTick: formatInteger,
    },
    time: {
      label: 'Time',
      getValue: (totals) => totals.durationSec / SECONDS_PER_HOUR,
      formatTotal: (totals) => formatMinutes(totals.durationSec),
      formatTick: (hours) => `${formatInteger(hours)} h`,
    },
  };
}

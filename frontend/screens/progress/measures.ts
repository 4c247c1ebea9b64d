import { formatBeers, formatDistance, formatInteger, formatMinutes } from '../../domain/format';
import type { DistanceUnit } from '../../domain/models';
import type { BucketTotals } from '../../domain/progress';
import { convertMetresToUnit } from '../../domain/units';

const SECONDS_PER_HOUR = 3600;

/** A total that the chart can show. */
export interface Measure {
  chartTitle: string;
  /** Written under the total. */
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
      chartTitle: 'Beers',
      label: 'Earned',
      getValue: (totals) => totals.beersEarned,
      formatTotal: (totals) => formatBeers(totals.beersEarned),
      formatTick: formatInteger,
    },
    distance: {
      chartTitle: 'Distance',
      label: 'Distance',
      getValue: (totals) => convertMetresToUnit(totals.distanceM, units),
      formatTotal: (totals) => formatDistance(totals.distanceM, units),
      formatTick: formatInteger,
    },
    time: {
      chartTitle: 'Time',
      label: 'Time',
      getValue: (totals) => totals.durationSec / SECONDS_PER_HOUR,
      formatTotal: (totals) => formatMinutes(totals.durationSec),
      formatTick: (hours) => `${formatInteger(hours)} h`,
    },
  };
}

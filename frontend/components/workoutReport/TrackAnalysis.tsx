import { useMemo } from 'react';

import { useProfile } from '../../contexts/ProfileContext';
import { calculateElevationSeries } from '../../domain/elevation';
import type { TrackPoint } from '../../domain/models';
import { calculatePaceSeries, calculateSplits } from '../../domain/splits';
import { createTimeline } from '../../domain/timeline';
import { ElevationChart } from '../charts/ElevationChart';
import { PaceChart } from '../charts/PaceChart';
import { SplitList } from './SplitList';

interface TrackAnalysisProps {
  points: TrackPoint[];
  elevationGainM: number | null;
}

/** Splits and charts. A part that the track has no data for is left out. */
export function TrackAnalysis({ points, elevationGainM }: TrackAnalysisProps) {
  const { units } = useProfile();
  const { splits, paceSeries, elevationSeries } = useMemo(() => {
    const timeline = createTimeline(points);
    return {
      splits: calculateSplits(timeline, units),
      paceSeries: calculatePaceSeries(timeline),
      elevationSeries: calculateElevationSeries(timeline),
    };
  }, [points, units]);

  return (
    <>
      {splits.some((split) => !split.isPartial) && <SplitList splits={splits} units={units} />}
      {paceSeries.length > 0 && <PaceChart series={paceSeries} units={units} />}
      {elevationSeries.length > 0 && elevationGainM !== null && (
        <ElevationChart series={elevationSeries} gainM={elevationGainM} units={units} />
      )}
    </>
  );
}

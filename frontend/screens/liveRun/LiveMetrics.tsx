import { StyleSheet, View } from 'react-native';

import { Metric } from '../../components/Metric';
import { MetricGrid } from '../../components/MetricGrid';
import { useProfile } from '../../contexts/ProfileContext';
import {
  formatDistanceValue,
  formatDuration,
  formatInteger,
  formatPace,
} from '../../domain/format';
import { useLiveHeartRate } from '../../hooks/useLiveHeartRate';
import { useRecorderState } from '../../hooks/useRecorderState';
import { useRunClockValue } from '../../hooks/useRunClockValue';
import type { LiveRun } from '../../services/recording/liveTrack';
import { spacing } from '../../theme';

export function LiveMetrics() {
  const { units } = useProfile();
  const liveRun = useRecorderState((state) => state.liveRun);
  const elapsedSec = useRunClockValue((recorder) => recorder.getElapsedSec());
  const heartRateBpm = useLiveHeartRate();
  if (!liveRun) return null;

  const { distanceM, calories } = liveRun.totals;
  return (
    <>
      <View style={styles.headline}>
        <Metric
          size="hero"
          label="Distance"
          value={formatDistanceValue(distanceM, units)}
          unit={units}
        />
        <Metric size="large" align="right" label="Time" value={formatDuration(elapsedSec)} />
      </View>
      <MetricGrid>
        {liveRun.pauseReason ? (
          <Metric label={`Avg pace /${units}`} value={formatPace(distanceM, elapsedSec, units)} />
        ) : (
          <Metric
            label={`Pace /${units}`}
            value={formatPace(getMetresPerHour(liveRun), 3600, units)}
          />
        )}
        <Metric label="kcal" value={formatInteger(calories)} />
        {heartRateBpm !== null && <Metric label="bpm" value={formatInteger(heartRateBpm)} />}
      </MetricGrid>
    </>
  );
}

function getMetresPerHour({ isMoving, totals }: LiveRun): number {
  return isMoving ? (totals.recentSpeedKmh ?? 0) * 1000 : 0;
}

const styles = StyleSheet.create({
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
});

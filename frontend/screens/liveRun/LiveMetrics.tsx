import { StyleSheet, useWindowDimensions, View } from 'react-native';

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
import { spacing } from '../../theme';

/** The screen width that one character of the distance and the time needs at full size. */
const WIDTH_PER_CHARACTER = 32;

export function LiveMetrics() {
  const { units } = useProfile();
  const { width } = useWindowDimensions();
  const liveRun = useRecorderState((state) => state.liveRun);
  const elapsedSec = useRunClockValue((recorder) => recorder.getElapsedSec());
  const heartRateBpm = useLiveHeartRate();
  if (!liveRun) return null;

  const { distanceM, calories, recentSpeedKmh } = liveRun.totals;
  const distanceText = formatDistanceValue(distanceM, units);
  const timeText = formatDuration(elapsedSec);
  const isCompact = (distanceText.length + timeText.length) * WIDTH_PER_CHARACTER >= width;
  const isPaused = liveRun.pauseReason !== null;
  const metresPerHour = liveRun.isMoving && !isPaused ? (recentSpeedKmh ?? 0) * 1000 : 0;
  // The row holds three figures, so a heart rate leaves room for only one pace.
  const hasHeartRate = heartRateBpm !== null;

  return (
    <>
      <View style={styles.headline}>
        <Metric
          size={isCompact ? 'large' : 'hero'}
          label="Distance"
          value={distanceText}
          unit={units}
        />
        <View style={styles.time}>
          <Metric size="large" align="right" label="Time" value={timeText} />
        </View>
      </View>
      <MetricGrid>
        {!(hasHeartRate && isPaused) && (
          <Metric label={`Pace /${units}`} value={formatPace(metresPerHour, 3600, units)} />
        )}
        {(!hasHeartRate || isPaused) && (
          <Metric label={`Avg pace /${units}`} value={formatPace(distanceM, elapsedSec, units)} />
        )}
        <Metric label="kcal" value={formatInteger(calories)} />
        {hasHeartRate && <Metric label="bpm" value={formatInteger(heartRateBpm)} />}
      </MetricGrid>
    </>
  );
}

const styles = StyleSheet.create({
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: spacing.xs,
  },
  time: { marginLeft: 'auto' },
});

import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { formatRelativeDate, getLocalDate, type LocalDate } from '../domain/calendar';
import {
  formatDistance,
  formatDuration,
  formatMinutes,
  formatWorkoutTitle,
} from '../domain/format';
import type { DistanceUnit, StoredWorkout } from '../domain/models';
import { spacing } from '../theme';
import { BeerBadge } from './BeerBadge';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { PathThumbnail } from './PathThumbnail';
import { SyncMark } from './SyncMark';
import { Text } from './Text';
import { Touchable } from './Touchable';

const NO_BREAK_SPACE = '\u00A0';

interface WorkoutRowProps extends AccessibilityProps {
  workout: StoredWorkout;
  units: DistanceUnit;
  today: LocalDate;
  onPress: () => void;
  /** Offered when the workout failed to sync. */
  onRetry?: () => void;
}

function formatDetails(workout: StoredWorkout, units: DistanceUnit, today: LocalDate): string {
  const { type, startedAtMs, utcOffsetMin, distanceM, durationSec } = workout;
  return [
    formatRelativeDate(getLocalDate(startedAtMs, utcOffsetMin), today),
    ...(distanceM ? [formatDistance(distanceM, units)] : []),
    type === 'run' ? formatDuration(durationSec) : formatMinutes(durationSec),
  ]
    .map((detail) => detail.replaceAll(' ', NO_BREAK_SPACE))
    .join(' · ');
}

export function WorkoutRow({ workout, units, today, onRetry, ...props }: WorkoutRowProps) {
  return (
    <View>
      <Touchable style={styles.row} {...props}>
        {workout.previewPolylines.length > 0 ? (
          <PathThumbnail polylines={workout.previewPolylines} />
        ) : (
          <IconTile icon={workout.type} />
        )}
        <View style={styles.texts}>
          <Text variant="bodyStrong">{formatWorkoutTitle(workout)}</Text>
          <Text variant="caption" color="textMuted">
            {formatDetails(workout, units, today)}
          </Text>
          <SyncMark status={workout.syncStatus} />
        </View>
        <BeerBadge beers={workout.beersEarned} />
      </Touchable>
      {workout.syncStatus === 'failed' && onRetry && (
        <Button
          label="Retry"
          icon="refresh"
          variant="secondary"
          size="small"
          onPress={onRetry}
          style={styles.retry}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
  texts: { flex: 1 },
  retry: { marginBottom: spacing.sm },
});

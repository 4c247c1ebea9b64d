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
import { BadgedText } from './BadgedText';
import { Button } from './Button';
import { DetailLine } from './DetailLine';
import { IconTile } from './IconTile';
import { PathThumbnail } from './PathThumbnail';
import { SyncMark } from './SyncMark';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface WorkoutRowProps extends AccessibilityProps {
  workout: StoredWorkout;
  units: DistanceUnit;
  today: LocalDate;
  onPress: () => void;
  /** Offered when the workout failed to sync. */
  onRetry?: () => void;
}

function listDetails(workout: StoredWorkout, units: DistanceUnit, today: LocalDate): string[] {
  const { type, startedAtMs, utcOffsetMin, distanceM, durationSec } = workout;
  return [
    formatRelativeDate(getLocalDate(startedAtMs, utcOffsetMin), today),
    ...(distanceM ? [formatDistance(distanceM, units)] : []),
    type === 'run' ? formatDuration(durationSec) : formatMinutes(durationSec),
  ];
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
        <BadgedText beers={workout.beersEarned}>
          <Text variant="bodyStrong">{formatWorkoutTitle(workout)}</Text>
          <DetailLine details={listDetails(workout, units, today)} />
          <SyncMark status={workout.syncStatus} />
        </BadgedText>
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
  retry: { marginBottom: spacing.sm },
});

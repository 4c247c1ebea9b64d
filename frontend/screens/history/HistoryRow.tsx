import { useNavigation } from '@react-navigation/native';
import { useRecyclingState } from '@shopify/flash-list';
import { useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { WorkoutRow } from '../../components/WorkoutRow';
import { useProfile } from '../../contexts/ProfileContext';
import type { LocalDate } from '../../domain/calendar';
import type { StoredWorkout } from '../../domain/models';
import { useRetrySync } from '../../hooks/useSync';
import { radii, spacing, useTheme } from '../../theme';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];
const ACTION_WIDTH = 96;

interface HistoryRowProps {
  workout: StoredWorkout;
  today: LocalDate;
  /** A week's first and last rows carry the corners of its card. */
  isFirst: boolean;
  isLast: boolean;
  onDelete: (workout: StoredWorkout) => void;
}

export function HistoryRow({ workout, today, isFirst, isLast, onDelete }: HistoryRowProps) {
  const { colors } = useTheme();
  const { units } = useProfile();
  const navigation = useNavigation();
  const retrySync = useRetrySync();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useRecyclingState(false, [workout.id]);

  // The list reuses this component for other workouts, which must not appear swiped.
  useLayoutEffect(() => swipeableRef.current?.reset(), [workout.id]);

  function handlePress() {
    if (!isSwiped) navigation.navigate('WorkoutDetail', { workoutId: workout.id });
  }

  function handleDelete() {
    swipeableRef.current?.close();
    onDelete(workout);
  }

  // The button exists only during a swipe, so that screen readers do not find one behind each row.
  const renderAction = () => (
    <View style={[styles.action, { backgroundColor: colors.danger }]}>
      {isSwiped && (
        <Touchable onPress={handleDelete} style={styles.deleteButton}>
          <Icon name="trash-outline" color="onDanger" />
          <Text variant="label" color="onDanger">
            Delete
          </Text>
        </Touchable>
      )}
    </View>
  );

  return (
    <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      <Swipeable
        ref={swipeableRef}
        overshootRight={false}
        renderRightActions={renderAction}
        onSwipeableOpenStartDrag={() => setIsSwiped(true)}
        onSwipeableClose={() => setIsSwiped(false)}
        childrenContainerStyle={[styles.content, { backgroundColor: colors.surface }]}
      >
        <WorkoutRow
          workout={workout}
          units={units}
          today={today}
          onPress={handlePress}
          onRetry={() => retrySync.mutate(workout.id)}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={handleDelete}
        />
        {/* It keeps its height when hidden: the list ignores a 1-point change of a reused row. */}
        <View style={isLast && styles.hidden}>
          <Divider />
        </View>
      </Swipeable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { overflow: 'hidden' },
  firstRow: { borderTopLeftRadius: radii.lg, borderTopRightRadius: radii.lg },
  lastRow: { borderBottomLeftRadius: radii.lg, borderBottomRightRadius: radii.lg },
  hidden: { opacity: 0 },
  content: { paddingHorizontal: spacing.md },
  action: { width: ACTION_WIDTH },
  deleteButton: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xxs },
});

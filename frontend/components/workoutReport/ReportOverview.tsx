import { StyleSheet, View } from 'react-native';

import { useProfile } from '../../contexts/ProfileContext';
import { formatStartTime } from '../../domain/calendar';
import { formatBeers, formatWorkoutTitle } from '../../domain/format';
import type { Workout } from '../../domain/models';
import { listWorkoutFigures } from '../../domain/workoutFigures';
import { useCalendar } from '../../hooks/useCalendar';
import { useHealthPermission } from '../../hooks/useHealthPermission';
import { spacing } from '../../theme';
import { BeerGlassRow } from '../BeerGlassRow';
import { Metric } from '../Metric';
import { MetricGrid } from '../MetricGrid';
import { Text } from '../Text';

/** Four or five glasses are drawn smaller, so that they fit beside the number. */
const GLASS_HEIGHT = 60;
const SMALL_GLASS_HEIGHT = 38;

interface ReportOverviewProps {
  workout: Workout;
  shouldPour?: boolean;
}

/** The beers that a workout earned, and its figures. */
export function ReportOverview({ workout, shouldPour }: ReportOverviewProps) {
  const { units } = useProfile();
  const { today } = useCalendar();
  const { permission } = useHealthPermission();
  const beers = workout.beersEarned;
  const figures = listWorkoutFigures(
    permission === 'denied' ? { ...workout, avgHr: null, maxHr: null } : workout,
    units,
  );

  return (
    <View style={styles.overview}>
      <View>
        <Text variant="caption" color="textMuted">
          {formatWorkoutTitle(workout)} · {formatStartTime(workout, today)}
        </Text>
        <View style={styles.beers}>
          <Text role="heading" variant="numberLarge">
            {formatBeers(beers)}
          </Text>
          <View style={styles.glasses}>
            <BeerGlassRow
              beers={beers}
              height={beers > 3 && beers <= 5 ? SMALL_GLASS_HEIGHT : GLASS_HEIGHT}
              shouldPour={shouldPour}
            />
          </View>
        </View>
        <Text variant="caption" color="textMuted">
          {workout.beerNameSnapshot} · {workout.beerKcalSnapshot} kcal each
        </Text>
      </View>
      <MetricGrid>
        {figures.map((figure) => (
          <Metric key={figure.label} {...figure} />
        ))}
      </MetricGrid>
      {permission === 'granted' && workout.avgHr === null && (
        <Text variant="caption" color="textMuted">
          No heart rate data
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.sm },
  beers: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  glasses: { paddingVertical: spacing.xxs / 2 },
});

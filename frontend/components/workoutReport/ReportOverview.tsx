import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useProfile } from '../../contexts/ProfileContext';
import { formatStartTime } from '../../domain/calendar';
import { formatBeers, formatWorkoutTitle } from '../../domain/format';
import type { Workout } from '../../domain/models';
import { listWorkoutFigures } from '../../domain/workoutFigures';
import { useCalendar } from '../../hooks/useCalendar';
import { useHealthPermission } from '../../hooks/useHealthPermission';
import { spacing } from '../../theme';
import { BeerGlassRow, MAX_GLASS_COUNT } from '../BeerGlassRow';
import { Metric } from '../Metric';
import { MetricGrid } from '../MetricGrid';
import { Text } from '../Text';

const MAX_GLASS_HEIGHT = 56;
/** A glass with the gap after it. */
const GLASS_ASPECT_RATIO = 0.76;
/** The width of the panel's padding and the number of beers. */
const RESERVED_WIDTH = 216;
/** One glass with a multiplier takes the width of this many glasses. */
const MULTIPLIER_GLASS_COUNT = 3;

interface ReportOverviewProps {
  workout: Workout;
  shouldPour?: boolean;
}

/** The beers that a workout earned, and its figures. */
export function ReportOverview({ workout, shouldPour }: ReportOverviewProps) {
  const { units } = useProfile();
  const { today } = useCalendar();
  const { permission } = useHealthPermission();
  const { width } = useWindowDimensions();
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
              height={calculateGlassHeight(beers, width)}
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

/** The glasses shrink to fit beside the number. */
function calculateGlassHeight(beers: number, windowWidth: number): number {
  const glassCount =
    beers > MAX_GLASS_COUNT ? MULTIPLIER_GLASS_COUNT : Math.max(1, Math.ceil(beers));
  const glassWidth = (windowWidth - RESERVED_WIDTH) / glassCount;
  return Math.min(MAX_GLASS_HEIGHT, Math.floor(glassWidth / GLASS_ASPECT_RATIO));
}

const styles = StyleSheet.create({
  overview: { gap: spacing.md },
  beers: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  glasses: { paddingVertical: spacing.xxs / 2 },
});

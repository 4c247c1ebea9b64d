import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { BeerGlassRow } from '../../components/BeerGlassRow';
import { BeerTotal } from '../../components/BeerTotal';
import { Card } from '../../components/Card';
import { DetailLine } from '../../components/DetailLine';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useProfile } from '../../contexts/ProfileContext';
import { addLocalDays, DAYS_PER_WEEK, getWeekStart } from '../../domain/calendar';
import { formatCount, formatDistance, formatInteger } from '../../domain/format';
import type { DistanceUnit } from '../../domain/models';
import { useCalendar } from '../../hooks/useCalendar';
import { useDayTotals } from '../../hooks/useWorkouts';
import type { DayTotal } from '../../services/database/workouts';
import { spacing } from '../../theme';
import { DayBars } from './DayBars';

const NARROW_SCREEN_WIDTH = 360;

function sumField(days: DayTotal[], field: Exclude<keyof DayTotal, 'localDate'>): number {
  return days.reduce((sum, day) => sum + day[field], 0);
}

function listWeekDetails(days: DayTotal[], units: DistanceUnit): string[] {
  const distanceM = sumField(days, 'distanceM');
  return [
    formatCount(sumField(days, 'workoutCount'), 'workout'),
    ...(distanceM > 0 ? [formatDistance(distanceM, units)] : []),
    `${formatInteger(sumField(days, 'calories'))} kcal`,
  ];
}

export function WeekCard({ onPress }: { onPress: () => void }) {
  const { units } = useProfile();
  const { today, firstWeekday } = useCalendar();
  const { width } = useWindowDimensions();
  const weekStart = getWeekStart(today, firstWeekday);
  const totals = useDayTotals(weekStart, addLocalDays(weekStart, DAYS_PER_WEEK - 1));
  const days = totals.data ?? [];
  const beers = sumField(days, 'beersEarned');

  if (totals.isError) {
    return (
      <Notice icon="alert-circle" tone="error" actionLabel="Try again" onAction={totals.refetch}>
        This week’s total didn’t load.
      </Notice>
    );
  }

  return (
    <Touchable accessibilityHint="Opens your progress" onPress={onPress}>
      <Card variant="highlight" style={styles.card}>
        <View style={styles.row}>
          <Text variant="label" color="textMuted">
            Earned this week
          </Text>
          <View style={styles.link}>
            <Text variant="label" color="textMuted">
              Progress
            </Text>
            <Icon name="chevron-forward" size={14} color="textMuted" />
          </View>
        </View>
        {totals.isPending ? (
          <View style={styles.skeletons}>
            <Skeleton width={130} height={48} />
            <Skeleton width={200} height={12} />
          </View>
        ) : (
          <>
            <View style={styles.row}>
              <BeerTotal beers={beers} />
              <BeerGlassRow beers={beers} height={width < NARROW_SCREEN_WIDTH ? 28 : 44} />
            </View>
            {days.length > 0 ? (
              <DetailLine details={listWeekDetails(days, units)} />
            ) : (
              <Text variant="caption" color="textMuted">
                Your week starts with one workout
              </Text>
            )}
          </>
        )}
        <DayBars weekStart={weekStart} today={today} days={days} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 20, paddingBottom: spacing.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  link: { flexDirection: 'row', alignItems: 'center' },
  skeletons: { gap: spacing.sm, paddingTop: spacing.sm },
});

import { StyleSheet, View } from 'react-native';

import { BeerGlassRow } from '../../components/BeerGlassRow';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useProfile } from '../../contexts/ProfileContext';
import { calculateBeersEarned } from '../../domain/beers';
import { formatBeers, formatShortDistance } from '../../domain/format';
import {
  calculateGoalProgress,
  estimateDistanceToNextHalfM,
  formatGoal,
} from '../../domain/recordingGoal';
import { useRecorderState } from '../../hooks/useRecorderState';
import { spacing } from '../../theme';

/** The filling glass, the distance to the next half beer, and the goal when there is one. */
export function BeerProgress() {
  const { units } = useProfile();
  const liveRun = useRecorderState((state) => state.liveRun);
  if (!liveRun) return null;

  const { totals, snapshot, goal } = liveRun;
  const beersEarned = calculateBeersEarned(totals.calories, snapshot.beerKcalSnapshot);
  const remaining = formatShortDistance(estimateDistanceToNextHalfM(totals, snapshot), units);

  return (
    <Card variant="soft" style={styles.card}>
      <View style={styles.row}>
        <BeerGlassRow
          beers={Math.round(totals.calories) / snapshot.beerKcalSnapshot}
          height={46}
          showsNextGlass
        />
        <View accessible style={styles.texts}>
          <Text variant="number">{formatBeers(beersEarned)}</Text>
          <Text variant="caption" color="textMuted">
            {`About ${remaining} to your ${beersEarned === 0 ? 'first' : 'next'} half`}
          </Text>
        </View>
      </View>
      {goal && (
        <GoalProgress
          label={`Goal: ${formatGoal(goal, units)}`}
          progress={calculateGoalProgress(goal, totals, snapshot)}
        />
      )}
    </Card>
  );
}

function GoalProgress({ label, progress }: { label: string; progress: number }) {
  const isReached = progress === 1;
  return (
    <View style={styles.goal}>
      <View style={styles.goalTexts}>
        <Text variant="label">{label}</Text>
        <Text variant="label" color={isReached ? 'success' : 'textMuted'}>
          {isReached ? 'Goal reached' : `${Math.floor(progress * 100)}%`}
        </Text>
      </View>
      <ProgressBar value={progress} label={label} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  texts: { flexGrow: 1, flexBasis: 110 },
  goal: { gap: spacing.xxs, paddingBottom: spacing.xxs },
  goalTexts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});

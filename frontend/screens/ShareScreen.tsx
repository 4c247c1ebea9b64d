/** Shares a saved workout, or the finished run that is not saved yet. */
import { useWindowDimensions, View } from 'react-native';

import { EmptyState } from '../components/EmptyState';
import { ErrorState } from '../components/ErrorState';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { Skeleton } from '../components/Skeleton';
import { useFinishedRun } from '../hooks/useFinishedRun';
import { useWorkout } from '../hooks/useWorkouts';
import type { RootScreenProps } from '../navigation/types';
import { radii, spacing } from '../theme';
import { ShareContent } from './share/ShareContent';

const MAX_CARD_WIDTH = 420;

export function ShareScreen({ navigation, route }: RootScreenProps<'Share'>) {
  const { workoutId } = route.params;
  const finishedWorkout = useFinishedRun()?.workout;
  const storedWorkout = useWorkout(workoutId);
  const workout = finishedWorkout?.id === workoutId ? finishedWorkout : storedWorkout.data;
  const cardWidth = Math.min(useWindowDimensions().width - 2 * spacing.md, MAX_CARD_WIDTH);
  const header = <ScreenHeader title="Share" onClose={navigation.goBack} />;

  if (workout) return <ShareContent header={header} workout={workout} cardWidth={cardWidth} />;
  return (
    <Screen header={header}>
      {storedWorkout.isPending && (
        <View accessible role="progressbar" aria-label="Loading">
          <Skeleton height={cardWidth * 1.25} radius={radii.xl} />
        </View>
      )}
      {storedWorkout.isError && <ErrorState onRetry={() => storedWorkout.refetch()} />}
      {storedWorkout.isSuccess && (
        <EmptyState
          title="This workout was deleted"
          message="Pick another one from History to share."
          actionLabel="Open History"
          onAction={() => navigation.popTo('Tabs', { screen: 'History' })}
        />
      )}
    </Screen>
  );
}

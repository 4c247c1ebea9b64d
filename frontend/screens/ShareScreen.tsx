/** Shares a saved workout, or the finished run that is not saved yet. */
import { useWindowDimensions, View } from 'react-native';

import { EmptyState } from '../components/EmptyState';
import { ErrorState } from '../components/ErrorState';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { Skeleton } from '../components/Skeleton';
import type { TrackPoint } from '../domain/models';
import { useFinishedRun } from '../hooks/useFinishedRun';
import { useTrack } from '../hooks/useTrack';
import { useWorkout } from '../hooks/useWorkouts';
import { createFullHistoryParams } from '../navigation/destinations';
import type { RootScreenProps } from '../navigation/types';
import { radii, spacing } from '../theme';
import { ShareContent } from './share/ShareContent';

const MAX_CARD_WIDTH = 420;
const NO_POINTS: TrackPoint[] = [];

export function ShareScreen({ navigation, route }: RootScreenProps<'Share'>) {
  const { workoutId } = route.params;
  const finishedRun = useFinishedRun();
  const unsavedRun = finishedRun?.workout.id === workoutId ? finishedRun : null;
  const storedWorkout = useWorkout(workoutId);
  const track = useTrack(storedWorkout.data);
  const workout = unsavedRun?.workout ?? storedWorkout.data;
  // An incomplete track ends before the finish, so its last point must not centre a privacy zone.
  const points = unsavedRun?.points ?? (track.status === 'complete' ? track.points : NO_POINTS);
  const cardWidth = Math.min(useWindowDimensions().width - 2 * spacing.md, MAX_CARD_WIDTH);
  const header = <ScreenHeader title="Share" onClose={navigation.goBack} />;

  if (workout)
    return <ShareContent header={header} workout={workout} points={points} cardWidth={cardWidth} />;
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
          icon="trash-outline"
          title="This workout was deleted"
          message="Pick another one from History to share."
          actionLabel="Open History"
          onAction={() => navigation.popTo('Tabs', createFullHistoryParams())}
        />
      )}
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { PersonalBestCard } from '../../components/workoutReport/PersonalBestCard';
import { ReportActions } from '../../components/workoutReport/ReportActions';
import { ReportLayout } from '../../components/workoutReport/ReportLayout';
import { ReportOverview } from '../../components/workoutReport/ReportOverview';
import { TrackAnalysis } from '../../components/workoutReport/TrackAnalysis';
import { formatWorkoutTitle } from '../../domain/format';
import type { StoredWorkout, TrackPoint } from '../../domain/models';
import { useMapPath } from '../../hooks/useMapPath';
import { usePersonalBests } from '../../hooks/useProgress';
import { useTrack } from '../../hooks/useTrack';
import { spacing } from '../../theme';
import { DeleteWorkoutButton } from './DeleteWorkoutButton';
import { ExportGpxButton } from './ExportGpxButton';
import { SyncNotice } from './SyncNotice';
import { TrackNotice } from './TrackNotice';
import { WorkoutDetails } from './WorkoutDetails';

const NO_POINTS: TrackPoint[] = [];

interface SavedWorkoutReportProps {
  workout: StoredWorkout;
  onDelete: () => void;
}

export function SavedWorkoutReport({ workout, onDelete }: SavedWorkoutReportProps) {
  const navigation = useNavigation();
  const track = useTrack(workout);
  // Part of a track would give wrong splits and a cut-off map, so the preview stands in for it.
  const points = track.status === 'complete' ? track.points : NO_POINTS;
  const path = useMapPath(points, workout.previewPolylines);
  const heldBests = usePersonalBests().data?.filter((best) => best.workoutId === workout.id);
  const handleEdit = () => navigation.navigate('EditWorkout', { workoutId: workout.id });

  return (
    <ReportLayout
      title={formatWorkoutTitle(workout)}
      workoutType={workout.type}
      path={path}
      topLeft={<IconButton icon="chevron-back" label="Back" onPress={navigation.goBack} />}
      topRight={
        <>
          <DeleteWorkoutButton onDelete={onDelete} />
          <IconButton icon="create-outline" label="Edit" onPress={handleEdit} />
        </>
      }
    >
      <ReportOverview workout={workout} />
      {/* The actions precede everything that loads or syncs, which would move them during a press. */}
      <View style={styles.actions}>
        <ReportActions workout={workout} points={points} />
        {workout.pointCount > 0 && <ExportGpxButton workout={workout} />}
      </View>
      <SyncNotice workout={workout} />
      {workout.notes && (
        <View style={styles.notes}>
          <SectionHeader title="Notes" />
          <Text selectable>{workout.notes}</Text>
        </View>
      )}
      <PersonalBestCard title="Personal best" bests={heldBests ?? []} />
      {workout.pointCount > 0 && <TrackNotice track={track} />}
      <TrackAnalysis points={points} elevationGainM={workout.elevationGainM} />
      <WorkoutDetails workout={workout} />
    </ReportLayout>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.xxs },
  notes: { gap: spacing.xxs },
});

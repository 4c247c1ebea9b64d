import { useState } from 'react';
import { View } from 'react-native';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Divider } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { formatClockTime, formatLocalDate, getLocalDate } from '../../domain/calendar';
import type { Workout } from '../../domain/models';
import { useExportRunGpx } from '../../hooks/useExportGpx';
import { useHealthPermission } from '../../hooks/useHealthPermission';
import { useSavedRoute } from '../../hooks/useRoutes';

interface WorkoutDetailsProps {
  workout: Workout;
  onDelete: () => void;
}

/** Where the workout and its calories came from, and the rarely used actions. */
export function WorkoutDetails({ workout, onDelete }: WorkoutDetailsProps) {
  const { startedAtMs, endedAtMs, utcOffsetMin } = workout;
  const { storeName } = useHealthPermission();
  const { data: savedRoute } = useSavedRoute(workout.routeId);
  const gpxExport = useExportRunGpx();
  const [isConfirming, setIsConfirming] = useState(false);

  const originText = {
    recorded: 'Recorded with GPS',
    manual: 'Added by you',
    gpx: 'Imported from a GPX file',
    health: `Imported from ${storeName}`,
  }[workout.origin];
  const caloriesText = {
    computed: `Estimated from your weight and ${workout.type === 'run' ? 'pace' : 'time'}`,
    machine: 'As shown on the machine',
    health: `From ${storeName}`,
  }[workout.caloriesSource];
  const timeText = [startedAtMs, endedAtMs]
    .map((timestampMs) => formatClockTime(timestampMs, utcOffsetMin))
    .join(' – ');

  const handleDelete = () => {
    setIsConfirming(false);
    onDelete();
  };

  return (
    <View>
      <Divider />
      <ListRow
        icon="calendar-outline"
        title={formatLocalDate(getLocalDate(startedAtMs, utcOffsetMin), 'EEEE d MMMM yyyy')}
        subtitle={`${timeText} · ${originText}`}
      />
      <ListRow icon="flame-outline" title="Calories" subtitle={caloriesText} />
      {savedRoute && <ListRow icon="map-outline" title="Route" subtitle={savedRoute.name} />}
      <Divider />
      {workout.pointCount > 0 && (
        <ListRow
          icon="download-outline"
          title="Export GPX"
          onPress={gpxExport.isPending ? undefined : () => gpxExport.mutate(workout)}
        />
      )}
      {gpxExport.isPending && <ProgressBar value={gpxExport.progress} label="Exporting" />}
      <ListRow
        icon="trash-outline"
        title="Delete workout"
        isDestructive
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title="Delete this workout?"
        message="It will be removed from all your phones, along with the beers it earned."
        confirmLabel="Delete"
        isDestructive
        onConfirm={handleDelete}
        onCancel={() => setIsConfirming(false)}
      />
    </View>
  );
}

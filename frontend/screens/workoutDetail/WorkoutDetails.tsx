import { View } from 'react-native';

import { Divider } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { formatClockTime, formatLocalDate, getLocalDate } from '../../domain/calendar';
import type { Workout } from '../../domain/models';
import { useHealthPermission } from '../../hooks/useHealthPermission';
import { useSavedRoute } from '../../hooks/useRoutes';

/** Where the workout and its calories came from. */
export function WorkoutDetails({ workout }: { workout: Workout }) {
  const { startedAtMs, endedAtMs, utcOffsetMin } = workout;
  const { storeName } = useHealthPermission();
  const { data: savedRoute } = useSavedRoute(workout.routeId);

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
    </View>
  );
}

import { StyleSheet, View } from 'react-native';

import { Button } from '../components/Button';
import { IconButton } from '../components/IconButton';
import { ListGroup } from '../components/ListGroup';
import { ListRow } from '../components/ListRow';
import { NearbyBeersCard } from '../components/NearbyBeersCard';
import { Screen } from '../components/Screen';
import { TabHeader } from '../components/TabHeader';
import { formatLocalDate } from '../domain/calendar';
import { useCalendar } from '../hooks/useCalendar';
import { useRunStatus } from '../hooks/useRunStatus';
import { useStartRun } from '../hooks/useStartRun';
import type { TabScreenProps } from '../navigation/types';
import { spacing } from '../theme';
import { LastWorkoutCard } from './home/LastWorkoutCard';
import { WeekCard } from './home/WeekCard';

function getGreeting(hour: number): string {
  if (hour >= 4 && hour < 12) return 'Good morning';
  return hour >= 12 && hour < 17 ? 'Good afternoon' : 'Good evening';
}

export function HomeScreen({ navigation }: TabScreenProps<'Home'>) {
  const { today, hour } = useCalendar();
  const startRun = useStartRun();
  const isRunActive = useRunStatus() !== 'idle';

  const header = (
    <TabHeader title={getGreeting(hour)} eyebrow={formatLocalDate(today, 'EEEE d MMMM')}>
      <IconButton
        icon="person-outline"
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </TabHeader>
  );

  return (
    <Screen header={header} isInTabs>
      <View style={styles.activity}>
        <WeekCard onPress={() => navigation.navigate('Progress')} />
        <View style={styles.actions}>
          <Button
            label={isRunActive ? 'Back to run' : 'Start run'}
            icon="play"
            onPress={() => startRun()}
            style={styles.action}
          />
          <Button
            label="Add workout"
            icon="add"
            variant="secondary"
            onPress={() => navigation.navigate('AddWorkout')}
            style={styles.action}
          />
        </View>
        <LastWorkoutCard
          onOpen={(workoutId) => navigation.navigate('WorkoutDetail', { workoutId })}
        />
      </View>
      <NearbyBeersCard />
      <ListGroup>
        <ListRow
          icon="people"
          title="Invite a friend"
          subtitle="The miles go faster in company"
          onPress={() => navigation.navigate('Invite')}
        />
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  activity: { gap: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, minWidth: '42%' },
});

/** Imports runs and machine workouts from the phone's health store. */
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { SkeletonRows } from '../components/SkeletonRows';
import { useHealthPermission } from '../hooks/useHealthPermission';
import { useSyncState } from '../hooks/useSync';
import { createFullHistoryParams } from '../navigation/destinations';
import type { RootScreenProps } from '../navigation/types';
import { HealthImportList } from './importHealth/HealthImportList';

export function ImportHealthScreen({ navigation }: RootScreenProps<'ImportHealth'>) {
  const { permission, storeName, requestPermission, openSettings } = useHealthPermission();
  const { isRestoring } = useSyncState();
  const header = <ScreenHeader title="Import from Health" onClose={navigation.goBack} />;

  // Until the history is on this phone, a workout imported on another one would look new.
  if (permission === 'granted' && !isRestoring) {
    const handleImported = () => navigation.popTo('Tabs', createFullHistoryParams());
    return <HealthImportList header={header} onImported={handleImported} />;
  }

  return (
    <Screen header={header}>
      {permission === undefined && <SkeletonRows count={4} />}
      {permission === 'granted' && (
        <EmptyState
          icon="cloud-download-outline"
          title="Your history is still arriving"
          message="Stay online for a moment. Import opens once we can tell which workouts are new."
        />
      )}
      {permission === 'undetermined' && (
        <EmptyState
          icon="watch-outline"
          title="Your watch earns beers too"
          message={`Connect ${storeName} to bring in the runs and gym workouts that other apps record.`}
          actionLabel={`Connect ${storeName}`}
          onAction={requestPermission}
        />
      )}
      {permission === 'denied' && (
        <EmptyState
          icon="lock-closed-outline"
          title={`${storeName} isn’t connected`}
          message={`In ${storeName}, allow Hopmile to read and save workouts, then come back here.`}
          actionLabel={`Open ${storeName}`}
          onAction={openSettings}
        />
      )}
      {permission === 'unavailable' && (
        <EmptyState
          icon="heart-dislike-outline"
          title={`${storeName} isn’t available`}
          message="It’s missing from this phone or needs an update. You can still add a workout yourself."
          actionLabel="Add workout"
          onAction={() => navigation.replace('AddWorkout')}
        />
      )}
    </Screen>
  );
}

import { Notice } from '../../components/Notice';
import { showErrorToast } from '../../components/toast';
import type { StoredWorkout } from '../../domain/models';
import { useRetrySync } from '../../hooks/useSync';

export function SyncNotice({ workout }: { workout: StoredWorkout }) {
  const retrySync = useRetrySync();
  const handleRetry = () =>
    retrySync.mutate(workout.id, {
      onError: () => showErrorToast('We couldn’t sync just now. Please try again.'),
    });

  switch (workout.syncStatus) {
    case 'synced':
      return null;
    case 'pending':
      return <Notice icon="cloud-upload-outline">Waiting to sync. It’s safe on this phone.</Notice>;
    case 'failed':
      return (
        <Notice icon="alert-circle" tone="error" actionLabel="Retry" onAction={handleRetry}>
          Couldn’t sync. It’s safe on this phone.
        </Notice>
      );
  }
}

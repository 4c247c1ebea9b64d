import { useMutation, useQuery } from '@tanstack/react-query';

import { useAccount } from '../contexts/AccountContext';
import { queryKeys } from '../services/queryKeys';
import { getSyncState, type SyncState } from '../services/sync/sync';

const UNREAD_SYNC_STATE: SyncState = { pendingCount: 0, failedCount: 0, isRestoring: false };

export function useSyncState(): SyncState {
  const { database } = useAccount();
  const { data } = useQuery({
    queryKey: queryKeys.syncState,
    queryFn: () => database.read(getSyncState),
  });
  return data ?? UNREAD_SYNC_STATE;
}

/** For pull to refresh. It fails when the server is unreachable. */
export function useSyncNow() {
  const { sync } = useAccount();
  return useMutation({ mutationFn: () => sync.syncNow() });
}

/** Takes the id of a failed workout or route, or undefined for every failed record. */
export function useRetrySync() {
  const { sync } = useAccount();
  return useMutation({ mutationFn: (recordId: string | undefined) => sync.retryFailed(recordId) });
}

/** Runs one sync pass at a time: at launch, on reconnect, on foreground and after a local write. */

import { QueryObserver, type QueryClient } from '@tanstack/react-query';

import { hasStatus } from '../api/apiError';
import { createTaskQueue } from '../createTaskQueue';
import type { Sql } from '../database/database';
import { clearFailures, getOutboxCounts, type OutboxCounts } from '../database/outbox';
import { getPullCursor } from '../database/pullCursors';
import type { DeviceServices } from '../device';
import { pullChanges } from './pull';
import { pushOutbox } from './push';
import { calculateRetryDelayMs } from './retryDelay';
import type { SyncContext } from './syncContext';

export interface Sync {
  /** Resolves after a pass that started after this call. Rejects with what stopped that pass. */
  syncNow(): Promise<void>;
  /** Starts a pass without waiting for it. */
  requestSync(): void;
  /** Queues a failed record again, or all of them without `recordId`. */
  retryFailed(recordId?: string): Promise<void>;
  stop(): void;
}

export interface SyncState extends OutboxCounts {
  /** True until this phone has pulled the account's whole history once. */
  isRestoring: boolean;
}

interface SyncOptions extends SyncContext {
  device: Pick<DeviceServices, 'isOnline' | 'isForeground'>;
  queryClient: QueryClient;
}

const SYNC_QUERY_KEY = ['sync'];

export async function getSyncState(sql: Sql): Promise<SyncState> {
  const cursors = [await getPullCursor(sql, 'workout'), await getPullCursor(sql, 'route')];
  const isRestoring = cursors.some((cursor) => !cursor.hasReachedEnd);
  return { ...(await getOutboxCounts(sql)), isRestoring };
}

/** The first pass starts with the first `requestSync`. */
export function createSync({ device, queryClient, ...context }: SyncOptions): Sync {
  const { database, store } = context;
  const enqueue = createTaskQueue();
  let waitingPass: Promise<void> | null = null;
  let failureCount = 0;

  /** Requests that arrive during a pass share the one that follows it. */
  function enqueuePass(): Promise<void> {
    waitingPass ??= enqueue(async () => {
      waitingPass = null;
      await pushOutbox(context);
      await pullChanges(context);
    });
    return waitingPass;
  }

  /** Resolves to the delay before the next pass, or to false when only an event starts one. */
  async function runScheduledPass({ signal }: { signal: AbortSignal }): Promise<number | false> {
    try {
      await enqueuePass();
      failureCount = 0;
      return false;
    } catch (error) {
      if (signal.aborted || hasStatus(error, 401) || !device.isOnline.getValue()) return false;
      failureCount += 1;
      return calculateRetryDelayMs(failureCount, error);
    }
  }

  // The backoff is a refetch interval rather than `retry`, whose wait an event cannot cut short.
  const scheduler = new QueryObserver<number | false>(queryClient, {
    queryKey: SYNC_QUERY_KEY,
    queryFn: runScheduledPass,
    initialData: false,
    refetchInterval: (query) => query.state.data ?? false,
    gcTime: Infinity,
  });

  let isStopped = false;

  function requestSync(): void {
    if (!isStopped) void scheduler.refetch();
  }

  const unsubscribers = [
    scheduler.subscribe(() => undefined),
    store.subscribe(({ source }) => source === 'local' && requestSync()),
    device.isOnline.subscribe((isOnline) => isOnline && requestSync()),
    device.isForeground.subscribe((isForeground) => isForeground && requestSync()),
  ];

  return {
    requestSync,
    syncNow() {
      requestSync();
      return enqueuePass();
    },
    async retryFailed(recordId) {
      await database.write((sql) => clearFailures(sql, recordId));
      store.emit({ kind: 'workout', source: 'sync' });
      store.emit({ kind: 'route', source: 'sync' });
      requestSync();
    },
    stop() {
      isStopped = true;
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      queryClient.removeQueries({ queryKey: SYNC_QUERY_KEY });
    },
  };
}

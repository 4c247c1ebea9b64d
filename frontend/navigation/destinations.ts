/**
 * History without a filter, so that a workout that was just saved is in the list. Returns a new
 * object each time, because React Navigation ignores nested params that it has already handled.
 */
export function createFullHistoryParams() {
  return { screen: 'History', params: { filter: 'all' } } as const;
}

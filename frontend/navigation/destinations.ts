/** History without a filter, which could hide a workout that was just saved. */
export const FULL_HISTORY = { screen: 'History', params: { filter: 'all' } } as const;

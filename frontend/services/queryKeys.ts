/** Key prefixes of the queries that read the current account's database. */
export const queryKeys = {
  workouts: ['workouts'],
  routes: ['routes'],
  tracks: ['tracks'],
  syncState: ['syncState'],
} as const;

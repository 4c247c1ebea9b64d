/** Requests for the changes after a cursor. */

import { getData, type ApiClient } from '../api/client';

export interface Page<Item> {
  items: Item[];
  deletedIds: string[];
  nextCursor: number;
  hasMore: boolean;
}

export function fetchWorkoutPage(api: ApiClient, cursor: number) {
  return getData(api.GET('/workouts', { params: { query: { cursor } } }));
}

export function fetchRoutePage(api: ApiClient, cursor: number) {
  return getData(api.GET('/routes', { params: { query: { cursor } } }));
}

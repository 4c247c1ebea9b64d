import type { Route, StoredRoute } from '../../domain/models';
import type { Sql } from './database';
import { buildSelect, deleteRows, upsertRows, type RecordTable } from './recordTable';

const ROUTES: RecordTable<keyof Route> = {
  name: 'routes',
  columns: {
    id: 'id',
    name: 'name',
    distanceM: 'distance_m',
    createdAtMs: 'created_at_ms',
    polyline: 'polyline',
  },
};

const SELECT_ROUTES = buildSelect(ROUTES);

export function getRoute(sql: Sql, id: string): Promise<StoredRoute | null> {
  return sql.getFirst<StoredRoute>(`${SELECT_ROUTES} WHERE id = ?`, [id]);
}

/** Newest first. */
export function listRoutes(sql: Sql): Promise<StoredRoute[]> {
  return sql.getAll<StoredRoute>(`${SELECT_ROUTES} ORDER BY created_at_ms DESC, id`);
}

export function upsertRoutes(sql: Sql, routes: Route[]): Promise<void> {
  return upsertRows(sql, ROUTES, routes);
}

/** Workouts that followed these routes stay, with a null `routeId`. */
export async function deleteRoutes(sql: Sql, ids: string[]): Promise<void> {
  await deleteRows(sql, ROUTES, ids);
  await sql.run(
    'UPDATE workouts SET route_id = NULL WHERE route_id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(ids)],
  );
}

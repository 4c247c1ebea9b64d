import type { Schemas } from '../../services/api/wireFormat';
import { getItem, getItemForWrite, getPage, insertItem, writeItem } from './collection';
import type { User } from './state';
import { HttpError, type Handlers } from './types';

const WORKOUT_PAGE_SIZE = 500;
const ROUTE_PAGE_SIZE = 100;

export const recordHandlers = {
  '/workouts': {
    get({ getUser, query }) {
      const user = getUser();
      return getPage(user, user.workouts, Number(query.cursor), WORKOUT_PAGE_SIZE);
    },
    post({ getUser, body, markCreated }) {
      const user = getUser();
      if (!user.workouts[body.id] && repeatsStoredImport(user, body))
        throw new HttpError(410, 'gone');
      return insertItem(user, user.workouts, dropUnknownRoute(user, body), markCreated);
    },
  },
  '/workouts/{id}': {
    get: ({ getUser, path }) => getItem(getUser().workouts, path.id),
    patch({ getUser, path, body }) {
      const user = getUser();
      const workout = { ...getItemForWrite(user.workouts, path.id), ...body };
      return writeItem(user, user.workouts, path.id, dropUnknownRoute(user, workout));
    },
    delete({ getUser, path }) {
      const user = getUser();
      writeItem(user, user.workouts, path.id, null);
      delete user.pointChunks[path.id];
    },
  },
  '/workouts/{id}/points': {
    get({ getUser, path, query }) {
      const user = getUser();
      const chunk = user.pointChunks[path.id]?.[Number(query.chunkIndex)];
      if (!chunk) throw new HttpError(404, 'not_found');
      return chunk;
    },
    put({ getUser, path, body }) {
      const user = getUser();
      getItemForWrite(user.workouts, path.id);
      user.pointChunks[path.id] = { ...user.pointChunks[path.id], [body.chunkIndex]: body };
    },
  },
  '/routes': {
    get({ getUser, query }) {
      const user = getUser();
      return getPage(user, user.routes, Number(query.cursor), ROUTE_PAGE_SIZE);
    },
    post({ getUser, body, markCreated }) {
      const user = getUser();
      return insertItem(user, user.routes, body, markCreated);
    },
  },
  '/routes/{id}': {
    patch({ getUser, path, body }) {
      const user = getUser();
      return writeItem(user, user.routes, path.id, {
        ...getItemForWrite(user.routes, path.id),
        ...body,
      });
    },
    delete({ getUser, path }) {
      const user = getUser();
      writeItem(user, user.routes, path.id, null);
      for (const { item } of Object.values(user.workouts)) {
        if (item?.routeId !== path.id) continue;
        writeItem(user, user.workouts, item.id, { ...item, routeId: null });
      }
    },
  },
} satisfies Partial<Handlers>;

function dropUnknownRoute(user: User, workout: Schemas['Workout']): Schemas['Workout'] {
  const hasRoute = workout.routeId !== null && Boolean(user.routes[workout.routeId]?.item);
  return hasRoute ? workout : { ...workout, routeId: null };
}

function repeatsStoredImport(user: User, workout: Schemas['Workout']): boolean {
  const { origin, startedAt, endedAt, notes, caloriesSource } = workout;
  const isImport = origin === 'gpx' || origin === 'health';
  if (!isImport || notes !== null || caloriesSource === 'machine') return false;
  return Object.values(user.workouts).some(
    ({ item }) =>
      item?.origin === origin && item.startedAt === startedAt && item.endedAt === endedAt,
  );
}

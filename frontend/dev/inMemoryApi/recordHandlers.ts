import type { Schemas } from '../../services/api/wireFormat';
import { getItem, getPage, insertItem, writeItem } from './collection';
import type { User } from './state';
import { HttpError, type Handlers } from './types';

const WORKOUT_PAGE_SIZE = 500;
const ROUTE_PAGE_SIZE = 100;

export const recordHandlers = {
  '/workouts': {
    get({ getUser, query }) {
      const user = getUser();
      return getPage(user, user.workouts, Number(query.cursor ?? 0), WORKOUT_PAGE_SIZE);
    },
    post({ getUser, body }) {
      const user = getUser();
      return insertItem(user, user.workouts, dropUnknownRoute(user, body));
    },
  },
  '/workouts/{id}': {
    get: ({ getUser, path }) => getItem(getUser().workouts, path.id),
    patch({ getUser, path, body }) {
      const user = getUser();
      const workout = { ...getItem(user.workouts, path.id), ...body };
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
      getItem(user.workouts, path.id);
      const chunk = user.pointChunks[path.id]?.[Number(query.chunkIndex)];
      if (!chunk) throw new HttpError(404, 'not_found');
      return chunk;
    },
    put({ getUser, path, body }) {
      const user = getUser();
      getItem(user.workouts, path.id);
      user.pointChunks[path.id] = { ...user.pointChunks[path.id], [body.chunkIndex]: body };
    },
  },
  '/routes': {
    get({ getUser, query }) {
      const user = getUser();
      return getPage(user, user.routes, Number(query.cursor ?? 0), ROUTE_PAGE_SIZE);
    },
    post({ getUser, body }) {
      const user = getUser();
      return insertItem(user, user.routes, body);
    },
  },
  '/routes/{id}': {
    patch({ getUser, path, body }) {
      const user = getUser();
      return writeItem(user, user.routes, path.id, { ...getItem(user.routes, path.id), ...body });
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

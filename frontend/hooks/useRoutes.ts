import { useMutation, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { useAccount } from '../contexts/AccountContext';
import { useServices } from '../contexts/ServicesContext';
import type { Route } from '../domain/models';
import { getRoute, listRoutes } from '../services/database/routes';
import { queryKeys } from '../services/queryKeys';

export function useRoutes() {
  const { database } = useAccount();
  return useQuery({
    queryKey: [...queryKeys.routes, 'list'],
    queryFn: () => database.read(listRoutes),
  });
}

/** `data` is null without an `id`, and when the route does not exist. */
export function useSavedRoute(id: string | null | undefined) {
  const { database } = useAccount();
  return useQuery({
    queryKey: [...queryKeys.routes, 'one', id],
    queryFn: () => (id ? database.read((sql) => getRoute(sql, id)) : null),
  });
}

export function useCreateRoute() {
  const { device } = useServices();
  const { store } = useAccount();
  return useMutation({
    async mutationFn(fields: Pick<Route, 'name' | 'polyline' | 'distanceM'>): Promise<Route> {
      const route = { ...fields, id: randomUUID(), createdAtMs: device.clock.getNowMs() };
      await store.createRoute(route);
      return route;
    },
  });
}

export function useRenameRoute() {
  const { store } = useAccount();
  return useMutation({
    mutationFn: ({ id, name }: Pick<Route, 'id' | 'name'>) => store.renameRoute(id, name),
  });
}

export function useDeleteRoute() {
  const { store } = useAccount();
  return useMutation({ mutationFn: (id: string) => store.deleteRoute(id) });
}

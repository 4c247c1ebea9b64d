import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../contexts/ServicesContext';
import type { LocationPermission } from '../services/device/location';

const QUERY_KEY = ['locationPermission'];

/** The permission is read again on each return to the app, since system settings can change it. */
export function useLocationPermission() {
  const { location } = useServices().device;
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => location.getPermission(),
    staleTime: 0,
  });

  async function storeAnswer(answer: Promise<LocationPermission>): Promise<LocationPermission> {
    const newPermission = await answer;
    queryClient.setQueryData(QUERY_KEY, newPermission);
    return newPermission;
  }

  return {
    permission,
    requestForeground: () => storeAnswer(location.requestForegroundPermission()),
    requestBackground: () => storeAnswer(location.requestBackgroundPermission()),
    openSettings: () => location.openSettings(),
  };
}

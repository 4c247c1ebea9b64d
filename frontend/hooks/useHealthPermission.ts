import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { showErrorToast } from '../components/toast';
import { useServices } from '../contexts/ServicesContext';
import type { HealthPermission } from '../services/device/health';

const QUERY_KEY = ['health', 'permission'];

const STATUS_TEXTS: Record<HealthPermission, string> = {
  unavailable: 'Not available on this phone',
  undetermined: 'Not connected',
  denied: 'Not allowed to save workouts',
  granted: 'Connected',
};

/** The permission is read again whenever the app returns to the foreground. */
export function useHealthPermission() {
  const { device, session } = useServices();
  const { health } = device;
  const queryClient = useQueryClient();

  const query = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => health.getPermission(),
    staleTime: 0,
  });
  const request = useMutation({
    mutationFn: () => health.requestPermission(),
    onSuccess: (permission) => {
      queryClient.setQueryData(QUERY_KEY, permission);
      const state = session.getState();
      if ('account' in state) void state.account.healthSync.run();
    },
    onError: () => showErrorToast(`We couldn’t connect to ${health.storeName}. Try again.`),
  });
  const settings = useMutation({
    mutationFn: () => health.openSettings(),
    onError: () => showErrorToast(`We couldn’t open ${health.storeName}.`),
  });

  const permission = query.data ?? (query.isError ? 'unavailable' : undefined);
  return {
    permission,
    storeName: health.storeName,
    statusText: permission ? STATUS_TEXTS[permission] : '',
    isRequesting: request.isPending,
    /** Resolves when the prompt has closed. A failure is shown as a toast. */
    async requestPermission() {
      await Promise.allSettled([request.mutateAsync()]);
    },
    openSettings: () => settings.mutate(),
  };
}

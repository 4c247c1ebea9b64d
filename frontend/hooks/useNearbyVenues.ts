import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useAccount } from '../contexts/AccountContext';
import { useServices } from '../contexts/ServicesContext';
import { findNearbyVenues, type NearbyVenuesResult } from '../services/beers/nearbyVenues';
import type { LocationPermission } from '../services/device/location';
import { useIsOnline } from './useIsOnline';
import { useLocationPermission } from './useLocationPermission';

type MissingPermission = Extract<LocationPermission, 'undetermined' | 'denied' | 'disabled'>;

export type NearbyVenuesState =
  NearbyVenuesResult | { status: MissingPermission | 'loading' | 'error' };

export interface NearbyVenuesActions {
  retry(): void;
  requestPermission(): void;
  openSettings(): void;
}

const LOADING: NearbyVenuesState = { status: 'loading' };

/** An approximate position is good enough to find venues. */
function isPermissionMissing(permission?: LocationPermission): permission is MissingPermission {
  return permission === 'undetermined' || permission === 'denied' || permission === 'disabled';
}

/** Looks again when the calling screen gains focus, the app returns or the connection changes. */
export function useNearbyVenues(): { state: NearbyVenuesState; actions: NearbyVenuesActions } {
  const { device, queryClient } = useServices();
  const { api, userId } = useAccount();
  const { permission, requestForeground, openSettings } = useLocationPermission();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();

  const query = useQuery<NearbyVenuesState>({
    queryKey: ['nearbyVenues', userId, isOnline],
    queryFn: ({ queryKey, signal }) =>
      findNearbyVenues({
        device,
        api,
        userId,
        signal,
        onSearchStart(cachedResult) {
          if (signal.aborted) return;
          // A failure stays on screen during a new attempt; venues that no longer apply do not.
          queryClient.setQueryData<NearbyVenuesState>(
            queryKey,
            (shown) => cachedResult ?? (shown && shown.status !== 'found' ? shown : LOADING),
          );
        },
      }),
    enabled: isFocused && permission !== undefined && !isPermissionMissing(permission),
    staleTime: 0,
    gcTime: 0,
    refetchOnWindowFocus: true,
    placeholderData: keepPreviousData,
  });

  function getState(): NearbyVenuesState {
    if (isPermissionMissing(permission)) return { status: permission };
    if (query.isError) return { status: 'error' };
    return query.data ?? LOADING;
  }

  return {
    state: getState(),
    actions: {
      retry: () => void queryClient.resetQueries({ queryKey: ['nearbyVenues'] }),
      requestPermission: () => void requestForeground(),
      openSettings: () => void openSettings(),
    },
  };
}

import type { NearbyVenuesActions, NearbyVenuesState } from '../hooks/useNearbyVenues';
import type { IconName } from './Icon';

interface MissingVenuesDescription {
  icon: IconName;
  title: string;
  message: string;
  actionLabel?: string;
  onAction?: () => void;
}

/** What Home and Beers nearby say when there is no venue to list. */
export function describeMissingVenues(
  status: Exclude<NearbyVenuesState['status'], 'loading'>,
  actions: NearbyVenuesActions,
): MissingVenuesDescription {
  const retry = { actionLabel: 'Try again', onAction: actions.retry };
  const openSettings = { actionLabel: 'Open settings', onAction: actions.openSettings };
  const descriptions: Record<typeof status, MissingVenuesDescription> = {
    found: {
      icon: 'beer-outline',
      title: 'Nothing nearby yet',
      message:
        'No beers have been checked in around here lately. Look again later, or from somewhere else.',
    },
    undetermined: {
      icon: 'location-outline',
      title: 'Find good beer close by',
      message: 'Share your location to see what’s been checked in around you.',
      actionLabel: 'Allow location',
      onAction: actions.requestPermission,
    },
    denied: {
      icon: 'location-outline',
      title: 'Location access is off',
      message: 'Allow location for Hopmile to see the beers around you.',
      ...openSettings,
    },
    disabled: {
      icon: 'location-outline',
      title: 'Location is switched off',
      message: 'Turn on your phone’s location to see the beers around you.',
      ...openSettings,
    },
    noPosition: {
      icon: 'navigate-outline',
      title: 'We can’t find where you are',
      message: 'Moving outside or turning on Wi-Fi can help.',
      ...retry,
    },
    offline: {
      icon: 'cloud-offline-outline',
      title: 'Offline',
      message: 'Beers around you will appear once you’re connected again.',
      ...retry,
    },
    unavailable: {
      icon: 'beer-outline',
      title: 'Beer service unavailable',
      message: 'We can’t look up beers right now. Give it a few minutes.',
      ...retry,
    },
    notConfigured: {
      icon: 'beer-outline',
      title: 'Beer service unavailable',
      message: 'You can still earn beers, and choose your favourite in Settings.',
    },
    error: {
      icon: 'alert-circle-outline',
      title: 'Beers didn’t load',
      message: 'Something went wrong on our side. Give it another go.',
      ...retry,
    },
  };
  return descriptions[status];
}

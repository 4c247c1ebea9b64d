import { describeMissingVenues } from '../components/describeMissingVenues';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { TabHeader } from '../components/TabHeader';
import { useNearbyVenues } from '../hooks/useNearbyVenues';
import type { TabScreenProps } from '../navigation/types';
import { VenueBrowser } from './beers/VenueBrowser';

export function BeersScreen({ navigation, route }: TabScreenProps<'Beers'>) {
  const { state, actions } = useNearbyVenues();

  if (state.status === 'loading' || (state.status === 'found' && state.venues.length > 0)) {
    return (
      <VenueBrowser
        result={state.status === 'found' ? state : null}
        selection={route.params}
        onSelectVenue={(venueId) => navigation.setParams({ venueId })}
      />
    );
  }

  return (
    <Screen isInTabs header={<TabHeader title="Beers nearby" />}>
      <EmptyState {...describeMissingVenues(state.status, actions)} />
    </Screen>
  );
}

import type { ListedBeer } from '../../domain/beerCatalog';
import type { Beer } from '../../domain/models';
import type { BeerSearchState } from '../../hooks/useBeerSearch';
import { Notice } from '../Notice';
import { SkeletonRows } from '../SkeletonRows';
import { UntappdCredit } from '../UntappdCredit';
import { BeerList } from './BeerList';

interface BeerSearchResultsProps {
  state: BeerSearchState;
  chosenBeer: Beer | null;
  onRetry: () => void;
  onSelect: (beer: ListedBeer) => void;
}

export function BeerSearchResults({
  state,
  chosenBeer,
  onRetry,
  onSelect,
}: BeerSearchResultsProps) {
  switch (state.status) {
    case 'idle':
      return null;
    case 'searching':
      return <SkeletonRows count={2} />;
    case 'offline':
      return (
        <Notice icon="cloud-offline-outline">
          You’re offline. Search for a style, such as lager, or enter your beer by hand.
        </Notice>
      );
    case 'unavailable':
    case 'notConfigured':
      return (
        <Notice
          icon="beer-outline"
          actionLabel={state.status === 'unavailable' ? 'Try again' : undefined}
          onAction={onRetry}
        >
          The beer service is unavailable. Search for a style, such as lager, or enter your beer by
          hand.
        </Notice>
      );
    case 'found':
      return state.beers.length === 0 ? (
        <Notice icon="search-outline">
          Untappd has no beer by that name. Try fewer words, or enter it by hand.
        </Notice>
      ) : (
        <>
          <BeerList title="Beers" beers={state.beers} chosenBeer={chosenBeer} onSelect={onSelect} />
          <UntappdCredit />
        </>
      );
  }
}

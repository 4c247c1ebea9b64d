import { formatBeerDetails, isSameBeer, type ListedBeer } from '../../domain/beerCatalog';
import { DEFAULT_BEER } from '../../domain/beers';
import type { Beer } from '../../domain/models';
import { Icon } from '../Icon';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';

interface BeerListProps {
  title: string;
  beers: ListedBeer[];
  chosenBeer: Beer | null;
  onSelect: (beer: ListedBeer) => void;
}

export function BeerList({ title, beers, chosenBeer, onSelect }: BeerListProps) {
  const { servingMl } = chosenBeer ?? DEFAULT_BEER;
  return (
    <ListGroup title={title}>
      {beers.map((beer) => {
        const isChosen = chosenBeer !== null && isSameBeer(beer, chosenBeer);
        return (
          <ListRow
            key={beer.externalId ?? beer.name}
            title={beer.name}
            subtitle={formatBeerDetails(beer, isChosen ? undefined : servingMl) || undefined}
            trailing={
              isChosen ? <Icon name="checkmark-circle" size={22} color="accentText" /> : undefined
            }
            onPress={() => onSelect(beer)}
          />
        );
      })}
    </ListGroup>
  );
}

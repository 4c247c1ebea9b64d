import { formatBeerValue, getBeerNoun } from '../domain/format';
import { Text } from './Text';

interface BeerTotalProps {
  beers: number;
  variant?: 'number' | 'numberLarge' | 'numberHero';
}

export function BeerTotal({ beers, variant = 'numberHero' }: BeerTotalProps) {
  return (
    <Text variant={variant} color="accentText">
      {formatBeerValue(beers)}
      {/* A nested line height would replace the number's on iOS and Android. */}
      <Text variant="bodyStrong" style={{ lineHeight: undefined }}>
        {` ${getBeerNoun(beers)}`}
      </Text>
    </Text>
  );
}

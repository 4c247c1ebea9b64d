import { Text } from './Text';

export function BeerDisclaimer() {
  return (
    <Text variant="caption" color="textMuted" align="center">
      Beers are a calorie equivalent, not advice to drink.
    </Text>
  );
}

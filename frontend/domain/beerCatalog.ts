/** Beers that can be chosen as a favourite, and the estimate of their calories. */

import { z } from 'zod/v3';

import { BEER_KCAL_RANGE, DEFAULT_BEER } from './beers';
import { formatInteger } from './format';
import type { Beer } from './models';
import { createNumberSchema } from './numberInput';
import { createTextSchema } from './text';

/** A beer before a serving size and its calories are chosen. */
export type ListedBeer = Omit<Beer, 'kcalPerServing' | 'servingMl'>;

export const SERVING_SIZES = [
  { ml: 330, name: 'Small can or bottle' },
  { ml: 355, name: '12 fl oz can or bottle' },
  { ml: 473, name: 'US pint' },
  { ml: 500, name: 'Half litre' },
  { ml: 568, name: 'UK pint' },
];

const KCAL_PER_ABV_PERCENT = 30;
const REFERENCE_SERVING_ML = 355;

/** Below this strength most calories come from sugar, so the ABV does not predict them. */
const MIN_ESTIMATED_ABV = 2;

const BEER_NAME_MAX_LENGTH = 200;

const BEER_STYLES: ListedBeer[] = [
  { name: 'Lager', abv: 5 },
  { name: 'Pale ale', abv: 5.2 },
  { name: 'IPA', abv: 6.5 },
  { name: 'Wheat beer', abv: 5.3 },
  { name: 'Stout', abv: 4.5 },
  { name: 'Alcohol-free lager', abv: 0 },
  { name: 'Alcohol-free IPA', abv: 0.5 },
  { name: 'Pilsner', abv: 4.8 },
  { name: 'Session IPA', abv: 4.2 },
  { name: 'Double IPA', abv: 8.5 },
  { name: 'Bitter', abv: 3.8 },
  { name: 'Amber ale', abv: 5.5 },
  { name: 'Porter', abv: 5.5 },
  { name: 'Sour', abv: 4.5 },
  { name: 'Belgian tripel', abv: 9 },
].map((style) => ({ ...style, brewery: null, externalId: null }));

export const beerFormSchema = z.object({
  name: createTextSchema({
    maxLength: BEER_NAME_MAX_LENGTH,
    emptyMessage: 'Enter the name of the beer.',
  }),
  servingMl: z.number(),
  kcalPerServing: createNumberSchema({
    ...BEER_KCAL_RANGE,
    isInteger: true,
    message: `Enter the calories in one serving, from ${BEER_KCAL_RANGE.min} to ${formatInteger(BEER_KCAL_RANGE.max)} kcal.`,
  }),
});

export type BeerFormInput = z.input<typeof beerFormSchema>;
export type BeerFormOutput = z.output<typeof beerFormSchema>;

/** Whole kcal, or null when only the label can tell. */
export function estimateBeerKcal(abv: number | null, servingMl: number): number | null {
  if (abv === null || abv < MIN_ESTIMATED_ABV) return null;
  return Math.round((KCAL_PER_ABV_PERCENT * abv * servingMl) / REFERENCE_SERVING_ML);
}

/** The estimate as the text of a calories field, blank when there is none. */
export function formatKcalEstimate(abv: number | null, servingMl: number): string {
  return String(estimateBeerKcal(abv, servingMl) ?? '');
}

export function isSameBeer(left: ListedBeer, right: ListedBeer): boolean {
  return left.externalId === null
    ? right.externalId === null && left.name === right.name
    : left.externalId === right.externalId;
}

/** The favourite keeps its saved calories. Any other beer starts from the favourite's serving. */
export function createBeerFormInput(beer: ListedBeer, favouriteBeer: Beer | null): BeerFormInput {
  const { servingMl } = favouriteBeer ?? DEFAULT_BEER;
  const kcalPerServing =
    favouriteBeer && isSameBeer(beer, favouriteBeer)
      ? String(favouriteBeer.kcalPerServing)
      : formatKcalEstimate(beer.abv, servingMl);
  return { name: beer.name, servingMl, kcalPerServing };
}

function splitIntoWords(text: string): string[] {
  return text.toLowerCase().split(/[\s-]+/);
}

/** Returns the styles in which every word of `query` starts a word, most common first. */
export function searchBeerStyles(query: string): ListedBeer[] {
  const prefixes = splitIntoWords(query);
  return BEER_STYLES.filter((style) => {
    const words = splitIntoWords(style.name);
    return prefixes.every((prefix) => words.some((word) => word.startsWith(prefix)));
  });
}

/** Such as "Acme Brewing · 6.2% · about 186 kcal". Without `servingMl` it omits the calories. */
export function formatBeerDetails({ brewery, abv }: ListedBeer, servingMl?: number): string {
  const kcal = servingMl === undefined ? null : estimateBeerKcal(abv, servingMl);
  return [
    brewery,
    abv !== null && `${abv.toFixed(1)}%`,
    kcal !== null && `about\u00A0${kcal}\u00A0kcal`,
  ]
    .filter(Boolean)
    .join(' · ');
}

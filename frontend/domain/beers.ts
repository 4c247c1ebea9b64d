import type { Beer } from './models';

export const BEER_KCAL_RANGE = { min: 10, max: 1000 };

export const DEFAULT_BEER: Beer = {
  name: 'Regular beer',
  brewery: null,
  kcalPerServing: 150,
  servingMl: 355,
  abv: 5,
  externalId: null,
};

/** Rounds down to half a beer. Calories are rounded first, or 299.9999 would lose a half. */
export function calculateBeersEarned(calories: number, beerKcal: number): number {
  return Math.floor((Math.round(calories) * 2) / beerKcal) / 2;
}

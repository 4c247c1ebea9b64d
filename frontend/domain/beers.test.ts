import { calculateBeersEarned } from './beers';

test.each([
  [462, 3],
  [449, 2.5],
  [75, 0.5],
  [74, 0],
])('rounds %d kcal down to %d beers of 150 kcal', (calories, expectedBeers) => {
  expect(calculateBeersEarned(calories, 150)).toBe(expectedBeers);
});

test('N4: a sum just under 300 kcal earns two beers', () => {
  expect(calculateBeersEarned(299.99999999, 150)).toBe(2);
});

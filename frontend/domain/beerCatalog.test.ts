import {
  beerFormSchema,
  createBeerFormInput,
  estimateBeerKcal,
  formatBeerDetails,
  searchBeerStyles,
} from './beerCatalog';

const HARBOUR_IPA = { name: 'Harbour IPA', brewery: 'Acme Brewing', abv: 6.2, externalId: '1' };

describe('estimateBeerKcal', () => {
  test.each([
    [5, 355, 150],
    [5, 568, 240],
    [6.2, 330, 173],
    [2, 355, 60],
  ])('gives a %d%% beer of %d ml %d kcal', (abv, servingMl, expectedKcal) => {
    expect(estimateBeerKcal(abv, servingMl)).toBe(expectedKcal);
  });

  test.each([0, 1.9, null])('N5: gives no estimate for an ABV of %p', (abv) => {
    expect(estimateBeerKcal(abv, 355)).toBeNull();
  });
});

describe('beerFormSchema', () => {
  test.each(['', '0', '9', '1001', '72.5'])('rejects %p kcal', (kcalPerServing) => {
    const result = beerFormSchema.safeParse({ name: 'Lager', servingMl: 355, kcalPerServing });

    expect(result.error?.issues.map((issue) => issue.path)).toEqual([['kcalPerServing']]);
  });

  test('trims the name and the calories', () => {
    expect(
      beerFormSchema.parse({ name: ' Home brew ', servingMl: 500, kcalPerServing: ' 210 ' }),
    ).toEqual({ name: 'Home brew', servingMl: 500, kcalPerServing: 210 });
  });
});

describe('createBeerFormInput', () => {
  const favouriteBeer = { ...HARBOUR_IPA, servingMl: 500, kcalPerServing: 240 };

  test('keeps the saved calories of the favourite', () => {
    expect(createBeerFormInput(HARBOUR_IPA, favouriteBeer).kcalPerServing).toBe('240');
  });

  test('estimates another beer at the serving size of the favourite', () => {
    const otherBeer = { ...HARBOUR_IPA, externalId: '2', abv: 4 };

    expect(createBeerFormInput(otherBeer, favouriteBeer)).toMatchObject({
      servingMl: 500,
      kcalPerServing: '169',
    });
  });
});

describe('searchBeerStyles', () => {
  test.each([
    [' IPA  alcohol free', ['Alcohol-free IPA']],
    ['ale', ['Pale ale', 'Amber ale']],
    ['cider', []],
  ])('matches %p by the starts of words', (query, expectedNames) => {
    expect(searchBeerStyles(query).map((style) => style.name)).toEqual(expectedNames);
  });
});

describe('formatBeerDetails', () => {
  test('joins the brewery, the ABV and the estimate', () => {
    expect(formatBeerDetails(HARBOUR_IPA, 355)).toBe(
      'Acme Brewing · 6.2% · about\u00A0186\u00A0kcal',
    );
  });

  test('omits unknown values', () => {
    expect(formatBeerDetails({ ...HARBOUR_IPA, brewery: null, abv: 0 }, 355)).toBe('0.0%');
  });
});

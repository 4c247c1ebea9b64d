import type { NewPersonalBest } from './bestEfforts';
import { formatImprovement } from './formatPersonalBest';

describe('formatImprovement', () => {
  it.each<[NewPersonalBest, string]>([
    [{ field: 'best5kSec', value: 1_500, previousValue: 1_512 }, '12 s faster'],
    [{ field: 'best5kSec', value: 1_500, previousValue: 1_565 }, '1:05 faster'],
    [{ field: 'best5kSec', value: 1_500, previousValue: null }, 'Your first at this distance'],
    [{ field: 'distanceM', value: 6_400, previousValue: 5_000 }, '1.4 km further'],
  ])('describes %j as "%s"', (best, expectedText) => {
    expect(formatImprovement(best, 'km')).toBe(expectedText);
  });
});

import { listBuckets } from './progress';

const CALENDAR = { today: '2027-01-14', firstWeekday: 1 };

describe('listBuckets', () => {
  it('ends the first page with the current week', () => {
    expect(listBuckets('week', 0, CALENDAR).at(-1)).toMatchObject({
      offset: 0,
      firstDate: '2027-01-11',
      lastDate: '2027-01-17',
      title: 'This week',
    });
  });

  it("starts weeks on the locale's first weekday", () => {
    const buckets = listBuckets('week', 0, { ...CALENDAR, firstWeekday: 0 });

    expect(buckets.at(-1)?.firstDate).toBe('2027-01-10');
  });

  it('continues the second page where the first one starts', () => {
    expect(listBuckets('week', 0, CALENDAR)[0]?.firstDate).toBe('2026-10-26');
    expect(listBuckets('week', 1, CALENDAR).at(-1)?.lastDate).toBe('2026-10-25');
  });

  it('labels the first week of each month', () => {
    const labels = listBuckets('week', 0, CALENDAR).map((bucket) => bucket.axisLabel);

    expect(labels).toEqual(['', 'Nov', '', '', '', '', 'Dec', '', '', '', 'Jan', '']);
  });

  it('counts months back across the new year', () => {
    expect(listBuckets('month', 0, CALENDAR).at(-2)).toMatchObject({
      firstDate: '2026-12-01',
      lastDate: '2026-12-31',
      title: 'December 2026',
    });
  });

  it('includes a leap day', () => {
    const buckets = listBuckets('month', 0, { ...CALENDAR, today: '2028-03-31' });

    expect(buckets.at(-2)?.lastDate).toBe('2028-02-29');
  });

  it('lists five years', () => {
    const titles = listBuckets('year', 0, CALENDAR).map((bucket) => bucket.title);

    expect(titles).toEqual(['2023', '2024', '2025', '2026', 'This year']);
  });
});

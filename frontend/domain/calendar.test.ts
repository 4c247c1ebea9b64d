import { formatRelativeDate, formatStartTime, formatWeekTitle, getWeekStart } from './calendar';

test('N1: a start keeps the date and time of its own UTC offset', () => {
  const workout = { startedAtMs: Date.parse('2027-01-10T23:30:00Z'), utcOffsetMin: 60 };
  expect(formatStartTime(workout, '2027-01-14')).toBe('Mon 00:30');
});

test.each([
  [1, '2027-01-04'],
  [0, '2027-01-10'],
  [6, '2027-01-09'],
])('with first weekday %d, the week of Sunday 10 January starts on %s', (weekday, expectedDate) => {
  expect(getWeekStart('2027-01-10', weekday)).toBe(expectedDate);
});

test.each([
  ['2027-01-14', 'Today'],
  ['2027-01-13', 'Yesterday'],
  ['2027-01-08', 'Fri'],
  ['2027-01-07', '7 Jan'],
  ['2026-12-30', '30 Dec 2026'],
])('on 14 January 2027, describes %s as %s', (date, expectedText) => {
  expect(formatRelativeDate(date, '2027-01-14')).toBe(expectedText);
});

test.each([
  ['2027-02-15', 'This week'],
  ['2027-02-08', 'Last week'],
  ['2027-01-04', '4 – 10 Jan'],
  ['2026-11-30', '30 Nov – 6 Dec 2026'],
])('titles the week of %s as %s', (weekStart, expectedTitle) => {
  expect(formatWeekTitle(weekStart, '2027-02-15')).toBe(expectedTitle);
});

import { buildInstant, formatDate, getLocalDate, getWeekStart } from './dates';

it.each([
  ['Pacific/Honolulu', '2025-12-31'],
  ['Pacific/Auckland', '2026-01-01'],
])('getLocalDate uses the zone %s', (timezone, expectedDate) => {
  expect(getLocalDate('2025-12-31T20:00:00Z', timezone)).toBe(expectedDate);
});

it('formatDate keeps the calendar date', () => {
  expect(formatDate('2026-01-01')).toBe('Thu 1 Jan');
});

it.each([
  ['2026-10-24', '2026-10-24T06:00:00.000Z'],
  ['2026-10-25', '2026-10-25T07:00:00.000Z'],
])('buildInstant applies the UTC offset of %s', (date, expectedInstant) => {
  expect(buildInstant(date, '08:00', 'Europe/Berlin')).toBe(expectedInstant);
});

it.each([
  [1, '2026-06-01'],
  [0, '2026-06-07'],
])('getWeekStart honours weekStartsOn=%i', (weekStartsOn, expectedDate) => {
  expect(getWeekStart('2026-06-07', weekStartsOn)).toBe(expectedDate);
});

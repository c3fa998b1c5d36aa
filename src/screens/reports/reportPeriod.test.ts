import { sumBy } from 'es-toolkit';
import { FAKE_FIGURES } from '../../../dev/fake-api/reportFixtures';
import { periodFormSchema } from '../../validators/reports';
import { buildChartBars } from './buildChartBars';
import { listPeriodDates, stepPeriod } from './reportPeriod';

it.each([
  ['month', '2026-01-01', '2026-01-31', { from: '2026-02-01', to: '2026-02-28' }],
  ['week', '2026-12-21', '2026-12-27', { from: '2026-12-28', to: '2027-01-03' }],
  ['fortnight', '2026-03-16', '2026-03-29', { from: '2026-03-30', to: '2026-04-12' }],
])('steps to the next %s', (_name, from, to, expectedPeriod) => {
  expect(stepPeriod({ from, to }, 1)).toEqual(expectedPeriod);
});

it.each([
  ['2025-12-31', false],
  ['2026-01-01', true],
  ['2027-01-01', true],
  ['2027-01-02', false],
])('validates a period from 2026-01-01 to %s as %s', (to, isValid) => {
  expect(periodFormSchema.safeParse({ from: '2026-01-01', to }).success).toBe(isValid);
});

it.each([
  ['2026-01-31', 31],
  ['2026-03-31', 14],
  ['2026-12-31', 12],
])('charts every day up to %s in %i bars', (to, expectedBarCount) => {
  const period = { from: '2026-01-01', to };
  const days = listPeriodDates(period).map((date) => ({ date, figures: FAKE_FIGURES }));
  const bars = buildChartBars({ type: 'hours', period }, days, 1);
  expect(bars).toHaveLength(expectedBarCount);
  expect(sumBy(bars, ({ values }) => values[0] + values[1])).toBe(days.length * FAKE_FIGURES.workedMin);
});

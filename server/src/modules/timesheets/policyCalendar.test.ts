import { expect, it } from 'vitest';
import { buildPolicy } from '../../../test/ruleFactories.js';
import { getPolicyDate, getWeekStart } from './policyCalendar.js';

const POLICIES = [
  buildPolicy(),
  buildPolicy({
    effectiveFrom: '2026-06-08',
    effectiveAt: new Date('2026-06-08T00:00+12:00'),
    timezone: 'Pacific/Auckland',
    weekStartsOn: 0,
  }),
];

it.each([
  ['2026-06-06T20:00Z', '2026-06-06'],
  ['2026-06-08T20:00Z', '2026-06-09'],
])('dates %s in the time zone that applied then', (instant, expectedDate) => {
  expect(getPolicyDate(POLICIES, new Date(instant))).toBe(expectedDate);
});

it('starts the first week of a version on its effectiveFrom', () => {
  expect(getWeekStart(POLICIES, '2026-06-10')).toBe('2026-06-08');
});

import { expect, it } from 'vitest';
import { buildScan } from '../../../test/ruleFactories.js';
import { sortEvents } from './sortEvents.js';

it('orders a simultaneous break_end before the next break_start', () => {
  const expectedEvents = [
    buildScan('check_in', '08:00'),
    buildScan('break_start', '12:00'),
    buildScan('break_end', '12:30'),
    buildScan('break_start', '12:30'),
  ];
  expect(sortEvents(expectedEvents.toReversed())).toEqual(expectedEvents);
});

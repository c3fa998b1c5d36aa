import { describe, expect, it } from 'vitest';
import { buildScan, parseUtcTime } from '../../../test/ruleFactories.js';
import { applyCorrections } from './applyCorrections.js';

const ADDED_CHECK_IN = {
  eventId: 'added',
  type: 'check_in',
  previousTime: null,
  newTime: parseUtcTime('08:00'),
  isManualEvent: true,
  createdAt: parseUtcTime('20:00'),
};

function listConflictingScans(scans, correction = ADDED_CHECK_IN) {
  return applyCorrections(scans, [correction]).conflicts.map(({ scan }) => scan.id);
}

describe('a check-in added at 08:00', () => {
  it.each([
    ['12:00', ['check_in 12:00']],
    ['12:01', []],
  ])('conflicts with a scan up to 4 hours away (%s)', (time, expectedIds) => {
    expect(listConflictingScans([buildScan('check_in', time)])).toEqual(expectedIds);
  });

  it('conflicts with the nearest of two scans only', () => {
    const scans = [buildScan('check_in', '07:00'), buildScan('check_in', '08:10')];
    expect(listConflictingScans(scans)).toEqual(['check_in 08:10']);
  });

  it('does not conflict with a scan that follows a check-out', () => {
    expect(listConflictingScans([buildScan('check_out', '10:00'), buildScan('check_in', '11:00')])).toEqual(
      [],
    );
  });
});

it('raises no conflict for a retimed scan', () => {
  const correction = { ...ADDED_CHECK_IN, previousTime: parseUtcTime('07:00'), isManualEvent: false };
  expect(listConflictingScans([buildScan('check_in', '08:10')], correction)).toEqual([]);
});

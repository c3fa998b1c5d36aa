import { expect, it } from 'vitest';
import { buildScan, parseUtcTime } from '../../../test/ruleFactories.js';
import { MINUTE_MS } from '../../utils/time.js';
import { evaluateEvent } from './evaluateEvent.js';

function evaluateBreakStart(time, overrides = {}) {
  return evaluateEvent(
    { id: 'event-1', type: 'break_start', deviceTime: parseUtcTime(time) },
    {
      recordedEvents: [],
      clockOffsetMs: 0,
      authSessionEndedAt: null,
      hasRecordPermission: true,
      now: parseUtcTime('12:00'),
      ...overrides,
    },
  );
}

it('accepts an event that only a fast phone clock dates after sign-out', () => {
  const overrides = { clockOffsetMs: 5 * MINUTE_MS, authSessionEndedAt: parseUtcTime('10:00') };
  expect(evaluateBreakStart('10:04', overrides).rejectReason).toBeNull();
});

it('accepts the repetition of a rejected event', () => {
  const recordedEvents = [buildScan('break_start', '10:00:00', { rejectReason: 'clock_skew' })];
  expect(evaluateBreakStart('10:00:30', { recordedEvents }).rejectReason).toBeNull();
});

it('proposes no time later than now for an event with clock skew', () => {
  expect(evaluateBreakStart('15:00').occurredAt).toEqual(parseUtcTime('12:00'));
});

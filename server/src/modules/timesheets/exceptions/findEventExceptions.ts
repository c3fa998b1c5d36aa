import { uniqBy } from 'es-toolkit';
import type { CorrectionConflict, RecordedEvent } from '../applyCorrections.js';
import type { WorkSessionInput } from '../buildWorkSessions.js';
import { findEventDate } from '../eventDates.js';
import type { ClockEvent } from '../pairEvents.js';
import { buildRetimeChange, buildVoidChange, type DerivedException } from './derivedException.js';

interface UncountedEvents {
  unpairedEvents: ClockEvent[];
  rejectedEvents: RecordedEvent[];
  conflicts: CorrectionConflict[];
}

export function findEventExceptions(
  input: WorkSessionInput,
  { unpairedEvents, rejectedEvents, conflicts }: UncountedEvents,
): DerivedException[] {
  const getDate = (event: ClockEvent) => findEventDate(input, [], event);
  const describeEvent = (event: ClockEvent, extraDetails?: DerivedException['details']) => ({
    subjectId: event.id,
    date: getDate(event),
    details: { eventType: event.type, start: event.occurredAt.toISOString(), ...extraDetails },
  });

  const missingCheckIns = uniqBy(unpairedEvents, getDate).map((event): DerivedException => ({
    ...describeEvent(event),
    kind: 'missing_check_in',
    options: {
      void_time: unpairedEvents.filter((other) => getDate(other) === getDate(event)).map(buildVoidChange),
    },
  }));
  const rejections = rejectedEvents.map((event): DerivedException => ({
    ...describeEvent(event, { rejectReason: event.rejectReason ?? undefined }),
    kind: 'rejected_event',
    options: { count_event: [buildRetimeChange(event)], exclude_event: [buildVoidChange(event)] },
  }));
  const correctionConflicts = conflicts.map(({ scan, manualEvent }): DerivedException => ({
    ...describeEvent(scan, { correctedTime: manualEvent.occurredAt.toISOString() }),
    kind: 'correction_conflict',
    options: {
      keep_correction: [buildVoidChange(scan)],
      keep_scan: [buildVoidChange(manualEvent)],
      keep_both: [buildRetimeChange(scan)],
    },
  }));
  return [...missingCheckIns, ...rejections, ...correctionConflicts];
}

import { clamp } from 'date-fns/clamp';
import type { EventType } from '../../../db/schema/attendance.js';
import type { EventChange } from '../applyCorrections.js';
import type { WorkSession } from '../buildWorkSessions.js';
import { buildRetimeChange, buildVoidChange } from './derivedException.js';

/** Checks out for the gap between two shifts, and resumes a break that outlasts the gap. */
function buildGapChanges({ events, breaks }: WorkSession, gapStart: Date, gapEnd: Date): EventChange[] {
  if (gapStart >= gapEnd) return [];
  const buildAddChange = (type: EventType, newTime: Date): EventChange => ({ eventId: null, type, newTime });
  const endsOnBreak = breaks.some(({ start, end }) => start < gapEnd && (end === null || end >= gapEnd));
  return [
    ...events.filter(({ occurredAt }) => occurredAt > gapStart && occurredAt < gapEnd).map(buildVoidChange),
    buildAddChange('check_out', gapStart),
    buildAddChange('check_in', gapEnd),
    ...(endsOnBreak ? [buildAddChange('break_start', gapEnd)] : []),
  ];
}

/** The corrections that remove the parts of a work session that lie outside any shift. */
export function buildTrimChanges(session: WorkSession): EventChange[] {
  const { events, overlappedShifts: shifts } = session;
  const start = shifts[0]?.start;
  const end = shifts.at(-1)?.end;
  if (!start || !end) return events.map(buildVoidChange);

  const outerChanges = events
    .filter(({ occurredAt }) => occurredAt < start || occurredAt > end)
    .map((event) => buildRetimeChange(event, clamp(event.occurredAt, { start, end })));
  const gapChanges = shifts.flatMap((shift, index) =>
    buildGapChanges(session, shift.end, shifts[index + 1]?.start ?? shift.end),
  );
  return [...outerChanges, ...gapChanges];
}

import type { ExceptionDecision, ExceptionDetails, ExceptionKind } from '../../../db/schema/timesheets.js';
import type { LocalDate } from '../../../utils/time.js';
import type { EventChange } from '../applyCorrections.js';
import type { ClockEvent } from '../pairEvents.js';

export interface DerivedException {
  kind: ExceptionKind;
  subjectId: string;
  date: LocalDate;
  details: ExceptionDetails;
  /** Each decision that a manager may take, with the corrections that it makes. */
  options: Partial<Record<ExceptionDecision, EventChange[]>>;
}

export function buildVoidChange({ id, type }: ClockEvent): EventChange {
  return { eventId: id, type, newTime: null };
}

/** Without `newTime`, confirms the event at its own time. */
export function buildRetimeChange({ id, type, occurredAt }: ClockEvent, newTime = occurredAt): EventChange {
  return { eventId: id, type, newTime };
}

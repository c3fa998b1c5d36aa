import { min } from 'date-fns/min';
import type { RejectReason } from '../../db/schema/attendance.js';
import type { checkpoints } from '../../db/schema/organization.js';
import { computeSha256 } from '../../utils/digest.js';
import { addMs, MINUTE_MS } from '../../utils/time.js';
import type { RecordedEvent } from '../timesheets/applyCorrections.js';
import { ATTENDANCE_LIMITS } from '../timesheets/limits.js';
import { sortEvents } from '../timesheets/sortEvents.js';
import type { EventInput } from './schemas.js';

const DUPLICATE_WINDOW_MS = 60_000;
const MAX_CLOCK_SKEW_MS = ATTENDANCE_LIMITS.maxClockSkewMin * MINUTE_MS;

interface EvaluationInput {
  /** Undefined when `checkpointId` is not a checkpoint of the user's organization. */
  checkpoint: typeof checkpoints.$inferSelect | undefined;
  recordedEvents: RecordedEvent[];
  clockOffsetMs: number;
  authSessionEndedAt: Date | null;
  hasRecordPermission: boolean;
  now: Date;
}

export function requiresScan({ type }: EventInput): boolean {
  return type === 'check_in' || type === 'check_out';
}

function isApprovedScan({ method, secret }: EventInput, { checkpoint }: EvaluationInput): boolean {
  // Comparing digests keeps the comparison time independent of the secret.
  return (
    checkpoint?.status === 'active' &&
    checkpoint.kind === method &&
    computeSha256(checkpoint.secret) === computeSha256(secret ?? '')
  );
}

function hasClockSkew({ deviceTime }: EventInput, { clockOffsetMs, now }: EvaluationInput): boolean {
  return Math.abs(clockOffsetMs) > MAX_CLOCK_SKEW_MS || deviceTime > addMs(now, MAX_CLOCK_SKEW_MS);
}

/** Subtracts a fast clock's offset, so an event recorded just before signing out is not dated after it. */
function isAfterAuthSession(
  { deviceTime }: EventInput,
  { authSessionEndedAt, clockOffsetMs }: EvaluationInput,
): boolean {
  return authSessionEndedAt !== null && addMs(deviceTime, -Math.max(0, clockOffsetMs)) > authSessionEndedAt;
}

function isDuplicate({ id, type, deviceTime }: EventInput, { recordedEvents }: EvaluationInput): boolean {
  const isSimilar = (other: Pick<RecordedEvent, 'type' | 'occurredAt'> | undefined) =>
    other?.type === type &&
    Math.abs(other.occurredAt.getTime() - deviceTime.getTime()) <= DUPLICATE_WINDOW_MS;
  const acceptedEvents = recordedEvents.filter((event) => event.rejectReason === null);
  if (!acceptedEvents.some(isSimilar)) return false;

  const sortedEvents = sortEvents([...acceptedEvents, { id, type, occurredAt: deviceTime }]);
  const index = sortedEvents.findIndex((event) => event.id === id);
  return isSimilar(sortedEvents[index - 1]) || isSimilar(sortedEvents[index + 1]);
}

function findRejectReason(event: EventInput, input: EvaluationInput): RejectReason | null {
  if (!input.hasRecordPermission || isAfterAuthSession(event, input)) return 'account_not_active';
  if (requiresScan(event) && !isApprovedScan(event, input)) return 'checkpoint_not_approved';
  if (hasClockSkew(event, input)) return 'clock_skew';
  return isDuplicate(event, input) ? 'duplicate' : null;
}

export function evaluateEvent(event: EventInput, input: EvaluationInput): RecordedEvent {
  const adjustedTime = min([addMs(event.deviceTime, -input.clockOffsetMs), input.now]);
  return {
    id: event.id,
    type: event.type,
    occurredAt: hasClockSkew(event, input) ? adjustedTime : event.deviceTime,
    serverTime: input.now,
    siteId: input.checkpoint?.siteId ?? null,
    rejectReason: findRejectReason(event, input),
  };
}

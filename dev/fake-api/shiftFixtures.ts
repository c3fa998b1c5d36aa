import type { ClockShift, Shift, ShiftDetail } from '../../src/services/generated/api';
import { HOUR_MS } from '../../src/utils/duration';
import { buildProfile, FAKE_QR_CHECKPOINT } from './fixtures';

export function buildClockShift(startMs: number, durationMs = 8 * HOUR_MS): ClockShift {
  const { id: userId, orgId } = buildProfile();
  const { siteId, siteName } = FAKE_QR_CHECKPOINT;
  const formatOffset = (offsetMs: number) => new Date(startMs + offsetMs).toISOString();
  return {
    id: `shift-${startMs}`,
    orgId,
    userId,
    siteId,
    siteName,
    start: formatOffset(0),
    end: formatOffset(durationMs),
    checkOutDeadline: formatOffset(durationMs + 4 * HOUR_MS),
    unpaidBreakMin: 30,
    jobRole: 'Reception',
    status: 'published',
    note: null,
    version: 2,
    pendingChange: null,
    previousStart: null,
    previousEnd: null,
    updatedAt: formatOffset(0),
  };
}

export function buildShiftDetail(shift: Shift): ShiftDetail {
  const { id, displayName } = buildProfile();
  return {
    shift,
    assignee: { id, displayName },
    canEdit: false,
    warnings: [],
    colleagues: [],
    attendance: null,
  };
}

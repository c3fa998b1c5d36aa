// Inputs for the pure pay rules. Unlike the other factories, these need no database.

/** `HH:mm` on 1 June 2026, in UTC. */
export function parseUtcTime(time) {
  return new Date(`2026-06-01T${time}Z`);
}

export function buildScan(type, time, overrides = {}) {
  const occurredAt = parseUtcTime(time);
  return {
    id: `${type} ${time}`,
    type,
    occurredAt,
    serverTime: occurredAt,
    rejectReason: null,
    ...overrides,
  };
}

export function buildShift(start, end) {
  return { id: `shift ${start}`, start: parseUtcTime(start), end: parseUtcTime(end), unpaidBreakMin: 0 };
}

export function buildPolicy(overrides = {}) {
  return {
    effectiveFrom: '2000-01-03',
    effectiveAt: new Date('2000-01-03'),
    timezone: 'UTC',
    weekStartsOn: 1,
    overtimeDailyMin: 480,
    overtimeWeeklyMin: 2400,
    ...overrides,
  };
}

import { addDaysToDate, getLocalDate, type LocalDate } from '../../utils/time.js';

export interface OvertimePolicy {
  effectiveFrom: LocalDate;
  effectiveAt: Date;
  timezone: string;
  weekStartsOn: number;
  overtimeDailyMin: number | null;
  overtimeWeeklyMin: number | null;
}

/** An organization's policy versions, oldest first. */
export type PolicyHistory = [OvertimePolicy, ...OvertimePolicy[]];

export function findPolicyForDate(policies: PolicyHistory, date: LocalDate): OvertimePolicy {
  return policies.findLast((policy) => policy.effectiveFrom <= date) ?? policies[0];
}

/** The date of `instant` in the time zone that applied then. */
export function getPolicyDate(policies: PolicyHistory, instant: Date): LocalDate {
  const { timezone } = policies.findLast((policy) => policy.effectiveAt <= instant) ?? policies[0];
  return getLocalDate(instant, timezone);
}

/** A week never spans two versions, so changing the first day produces one short week. */
export function getWeekStart(policies: PolicyHistory, date: LocalDate): LocalDate {
  const policy = findPolicyForDate(policies, date);
  const dayIndex = (new Date(date).getUTCDay() - policy.weekStartsOn + 7) % 7;
  const weekStart = addDaysToDate(date, -dayIndex);
  return policy !== policies[0] && weekStart < policy.effectiveFrom ? policy.effectiveFrom : weekStart;
}

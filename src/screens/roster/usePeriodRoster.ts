import { useStore } from 'zustand';
import { useCurrentUser, useUserSession } from '../../auth/AuthContext';
import type { Roster } from '../../services/generated/api';
import { useRoster } from '../../services/roster';
import { addDaysToDate, getLocalDate, type LocalDate } from '../../utils/dates';
import { expandToWeeks, getPeriod, type DateRange } from '../../utils/periods';
import { useDisplayedData } from '../common/useDisplayedData';

/** The days around its download for which the clock snapshot holds every published shift. */
const SNAPSHOT_PAST_DAY_COUNT = 14;
const SNAPSHOT_FUTURE_DAY_COUNT = 30;

function useSnapshotShifts(period: DateRange, timezone: string) {
  const { snapshot, clockOffsetMs } = useStore(useUserSession().timeClock.store);
  if (!snapshot) return null;
  const date = getLocalDate(snapshot.serverTime, timezone);
  const coversPeriod =
    period.from >= addDaysToDate(date, -SNAPSHOT_PAST_DAY_COUNT) &&
    period.to <= addDaysToDate(date, SNAPSHOT_FUTURE_DAY_COUNT);
  return coversPeriod
    ? { shifts: snapshot.shifts, updatedAtMs: Date.parse(snapshot.serverTime) + clockOffsetMs }
    : null;
}

/**
 * Loads the whole month of `date`, and returns the part in `period`. The clock snapshot supplies the shifts
 * when it is newer, so a week that was never opened, or that changed in the background, is right offline.
 */
export function usePeriodRoster(date: LocalDate, period: DateRange) {
  const { timezone, weekStartsOn } = useCurrentUser().organization;
  const query = useRoster(expandToWeeks(getPeriod(date, 'month', weekStartsOn), weekStartsOn));
  const data = useDisplayedData(query);
  const snapshotSource = useSnapshotShifts(period, timezone);
  const source =
    snapshotSource && snapshotSource.updatedAtMs > query.dataUpdatedAt
      ? snapshotSource
      : { shifts: data?.shifts, updatedAtMs: query.dataUpdatedAt };

  const shifts = source.shifts?.filter((shift) => {
    const shiftDate = getLocalDate(shift.start, timezone);
    return shiftDate >= period.from && shiftDate <= period.to;
  });
  const roster: Roster | undefined = shifts && { workedDays: [], changedShifts: [], ...data, shifts };
  return { roster, query: { ...query, dataUpdatedAt: source.updatedAtMs } };
}

import { useCurrentUser } from '../../../auth/AuthContext';
import { useTimeFormat } from '../../../auth/useTimeFormat';
import { showToast } from '../../../components/toast';
import type { Shift, ShiftAssignee } from '../../../services/generated/api';
import { useUpdateShift } from '../../../services/shifts';
import { buildInterval } from '../../../utils/buildInterval';
import { formatDate, type LocalDate } from '../../../utils/dates';
import { getFirstName } from '../../../utils/text';
import { getShiftInput } from './getShiftInput';

/** Returns the function that moves a shift to another person or date, at the same wall-clock times. */
export function useMoveShift() {
  const { timezone } = useCurrentUser().organization;
  const { getWallClockTime } = useTimeFormat();
  const { mutateAsync: updateShift } = useUpdateShift();

  return async (shift: Shift, assignee: ShiftAssignee, date: LocalDate): Promise<Shift> => {
    const times = { startTime: getWallClockTime(shift.start), endTime: getWallClockTime(shift.end) };
    const movedShift = await updateShift({
      ...getShiftInput(shift),
      ...buildInterval(date, times, timezone),
      userId: assignee.id,
      id: shift.id,
      version: shift.version,
    });
    showToast(`Moved to ${getFirstName(assignee.displayName)} on ${formatDate(date)}`);
    return movedShift;
  };
}

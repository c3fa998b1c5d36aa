import { partition } from 'es-toolkit/array/partition';
import { useUserSession } from '../../auth/AuthContext';
import { Banner } from '../../components/Banner';
import type { IconName } from '../../components/Icon';
import type { Shift } from '../../services/generated/api';
import { useAcknowledgeShifts } from '../../services/roster';
import { formatDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { useAction } from '../common/useAction';
import { describeBreak, describeShiftAssignment } from './shiftDisplay';
import { useShiftFormat, type ShiftFormat } from './useShiftFormat';

/** Further changes appear as these are acknowledged. */
const MAX_EDIT_BANNER_COUNT = 3;

function describeEdit(
  shift: Shift,
  { formatShift, formatTime, formatTimeRange, getDate }: ShiftFormat,
): string {
  if (shift.pendingChange === 'cancelled') return `Cancelled: ${formatShift(shift)}.`;
  const previous = { start: shift.previousStart ?? shift.start, end: shift.previousEnd ?? shift.end };
  const day = formatDate(getDate(shift.start));
  if (getDate(previous.start) !== getDate(shift.start))
    return `${formatShift(previous)} moved to ${formatShift(shift)}.`;
  if (previous.start !== shift.start)
    return `${day} is now ${formatTimeRange(shift.start, shift.end)}, not ${formatTimeRange(previous.start, previous.end)}.`;
  if (previous.end !== shift.end)
    return `${day} now ends at ${formatTime(shift.end)}, not ${formatTime(previous.end)}.`;
  return `${day} has new details: ${joinDetails(describeShiftAssignment(shift), describeBreak(shift.unpaidBreakMin), shift.note)}`;
}

function ChangeBanner({ shifts, icon, message }: { shifts: Shift[]; icon: IconName; message: string }) {
  const { sync } = useUserSession();
  const acknowledgeShifts = useAcknowledgeShifts();
  const action = useAction(async () => {
    await acknowledgeShifts.mutateAsync(shifts);
    await sync.requestSync();
  });
  return <Banner tone="indigo" icon={icon} message={message} action={{ label: 'Got it', ...action }} />;
}

/** One banner for each edit or cancellation, and one for all new shifts. */
export function ChangeBanners({ shifts }: { shifts: Shift[] }) {
  const format = useShiftFormat();
  const [addedShifts, editedShifts] = partition(shifts, (shift) => shift.pendingChange === 'added');
  const [firstAddedShift] = addedShifts;
  return (
    <>
      {editedShifts.slice(0, MAX_EDIT_BANNER_COUNT).map((shift) => (
        <ChangeBanner
          key={shift.id}
          shifts={[shift]}
          icon={shift.pendingChange === 'cancelled' ? 'close-circle-outline' : 'swap-horizontal'}
          message={describeEdit(shift, format)}
        />
      ))}
      {firstAddedShift && (
        <ChangeBanner
          shifts={addedShifts}
          icon="sparkles-outline"
          message={
            addedShifts.length === 1
              ? `New shift: ${format.formatShift(firstAddedShift)}.`
              : `${addedShifts.length} new shifts, from ${formatDate(format.getDate(firstAddedShift.start))}.`
          }
        />
      )}
    </>
  );
}

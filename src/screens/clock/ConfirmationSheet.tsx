import { sumBy } from 'es-toolkit/math/sumBy';
import { useTimeFormat } from '../../auth/useTimeFormat';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { DetailGrid } from '../../components/DetailGrid';
import { Sheet } from '../../components/sheet/Sheet';
import { SuccessHeader } from '../../components/SuccessHeader';
import { findMatchingShift } from '../../offline/clockState';
import type { RecordedEvent } from '../../offline/TimeClock';
import { useIsOnline } from '../../services/useIsOnline';
import { countMinutes, formatDuration, MINUTE_MS } from '../../utils/duration';
import { listClockEvents } from './clockEntries';
import { useClock, type Clock } from './useClock';

function describeCheckIn(clock: Clock, { id, deviceTime }: RecordedEvent['event']): string {
  const { snapshot } = clock;
  const shift = findMatchingShift(snapshot, Date.parse(deviceTime));
  if (!shift) return 'No shift is planned now, so your manager will review this time.';

  // Lateness is judged on a shift's first check-in only.
  const previousCheckIn = listClockEvents(clock).findLast(
    (event) => event.type === 'check_in' && event.id !== id,
  );
  if (previousCheckIn && findMatchingShift(snapshot, Date.parse(previousCheckIn.occurredAt)) === shift)
    return 'Welcome back.';

  const isLate = Date.parse(deviceTime) - Date.parse(shift.start) > snapshot.limits.lateAfterMin * MINUTE_MS;
  return isLate
    ? `Your shift started ${formatDuration(countMinutes(shift.start, deviceTime))} ago.`
    : 'You’re on time. Have a good shift.';
}

function CheckInSummary({ clock, event }: { clock: Clock; event: RecordedEvent['event'] }) {
  const { formatTime } = useTimeFormat();
  const shift = findMatchingShift(clock.snapshot, Date.parse(event.deviceTime));
  const shiftDetails = shift
    ? [
        { label: 'Ends', value: formatTime(shift.end) },
        { label: 'Break', value: shift.unpaidBreakMin > 0 ? formatDuration(shift.unpaidBreakMin) : null },
      ]
    : [{ label: 'Shift', value: 'Unscheduled' }];
  return (
    <>
      <SuccessHeader
        title={`Checked in at ${formatTime(event.deviceTime)}`}
        message={describeCheckIn(clock, event)}
      />
      <DetailGrid isSingleRow details={[{ label: 'Where', value: event.checkpointLabel }, ...shiftDetails]} />
    </>
  );
}

function CheckOutSummary({ event, previousSession }: RecordedEvent) {
  const { formatTime } = useTimeFormat();
  const breakMin = sumBy(previousSession?.breaks ?? [], ({ start, end }) =>
    countMinutes(start, end ?? start),
  );
  const isAfterDeadline =
    previousSession && Date.parse(event.deviceTime) > Date.parse(previousSession.deadline);
  return (
    <>
      <SuccessHeader
        title={`Checked out at ${formatTime(event.deviceTime)}`}
        message={
          isAfterDeadline
            ? 'This is much later than expected, so your manager will review it.'
            : 'Thanks for today. See you next time.'
        }
      />
      <DetailGrid
        isSingleRow
        details={[
          { label: 'Where', value: event.checkpointLabel },
          { label: 'Started', value: previousSession && formatTime(previousSession.checkInAt) },
          { label: 'Breaks', value: breakMin > 0 ? formatDuration(breakMin) : null },
        ]}
      />
    </>
  );
}

export function ConfirmationSheet({
  recordedEvent,
  onClose,
}: {
  recordedEvent: RecordedEvent;
  onClose: () => void;
}) {
  const clock = useClock();
  const isOnline = useIsOnline();
  const isCheckIn = recordedEvent.event.type === 'check_in';
  return (
    <Sheet
      title={isCheckIn ? 'Checked in' : 'Checked out'}
      hasHeader={false}
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      {isCheckIn ? (
        clock && <CheckInSummary clock={clock} event={recordedEvent.event} />
      ) : (
        <CheckOutSummary {...recordedEvent} />
      )}
      {!isOnline && (
        <Banner
          tone="amber"
          icon="cloud-offline-outline"
          message="Saved on this phone. It syncs when you are back online."
        />
      )}
    </Sheet>
  );
}

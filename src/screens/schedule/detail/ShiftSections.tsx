import { Avatar } from '../../../components/Avatar';
import { ListCard } from '../../../components/Card';
import { IconBox } from '../../../components/IconBox';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useNow } from '../../../hooks/useNow';
import type { Shift, ShiftAttendance, ShiftColleague } from '../../../services/generated/api';
import { formatDuration, MINUTE_MS } from '../../../utils/duration';
import { joinDetails } from '../../../utils/text';
import { describeBreak } from '../../roster/shiftDisplay';
import { useShiftFormat } from '../../roster/useShiftFormat';
import { useAppNavigation } from '../../routes';

const COLLAPSED_COLLEAGUE_COUNT = 5;

export function RecordedSection({ shift, attendance }: { shift: Shift; attendance: ShiftAttendance }) {
  const navigation = useAppNavigation();
  const { formatTime, getDate } = useShiftFormat();
  const hasStarted = useNow(MINUTE_MS) >= Date.parse(shift.start);
  const { workSessions, dayWorkedMin, dayBreakMin } = attendance;
  if (!hasStarted && workSessions.length === 0) return null;

  const openDay = () =>
    navigation.navigate('AttendanceDay', { userId: shift.userId, date: getDate(shift.start) });
  return (
    <Section label="Recorded" action={{ label: 'Open day', onPress: openDay }}>
      <ListCard>
        {workSessions.length === 0 && (
          <ListRow
            title="Nothing recorded yet"
            detail="A check-in shows here once the phone has synced."
            leading={<IconBox icon="time-outline" tone="neutral" />}
          />
        )}
        {workSessions.map(({ checkInAt, checkOutAt }) => (
          <ListRow
            key={checkInAt}
            title={`Checked in ${formatTime(checkInAt)}`}
            detail={checkOutAt ? `Checked out ${formatTime(checkOutAt)}` : 'Not checked out'}
            leading={<IconBox icon="log-in-outline" tone="green" />}
          />
        ))}
        {workSessions.length > 0 && dayWorkedMin > 0 && (
          <ListRow
            title={`${formatDuration(dayWorkedMin)} worked that day`}
            detail={describeBreak(dayBreakMin)}
            leading={<IconBox icon="stopwatch-outline" tone="indigo" />}
          />
        )}
      </ListCard>
    </Section>
  );
}

export function ColleaguesSection({ colleagues }: { colleagues: ShiftColleague[] }) {
  const { formatTimeRange } = useShiftFormat();
  const fullList = useDisclosure();
  const visibleColleagues = fullList.isOpen ? colleagues : colleagues.slice(0, COLLAPSED_COLLEAGUE_COUNT);
  return (
    <Section
      label="On at the same time"
      action={
        visibleColleagues.length < colleagues.length
          ? { label: 'See more', onPress: fullList.open }
          : undefined
      }
    >
      <ListCard>
        {colleagues.length === 0 && (
          <ListRow
            title="Nobody else at this site"
            leading={<IconBox icon="people-outline" tone="neutral" />}
          />
        )}
        {visibleColleagues.map(({ displayName, jobRole, start, end }, index) => (
          <ListRow
            key={index}
            title={displayName}
            detail={joinDetails(formatTimeRange(start, end), jobRole)}
            leading={<Avatar name={displayName} />}
          />
        ))}
      </ListCard>
    </Section>
  );
}

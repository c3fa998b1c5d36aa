import { sumBy } from 'es-toolkit/math/sumBy';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCurrentUser } from '../../auth/AuthContext';
import { useToday } from '../../auth/useToday';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { PeriodStepper } from '../../components/PeriodStepper';
import { Pill } from '../../components/Pill';
import { ScreenFooter } from '../../components/screen/ScreenFooter';
import { confirmAction } from '../../components/sheet/confirmAction';
import type { UserTimesheets } from '../../services/generated/api';
import { useTimesheetsByUser } from '../../services/timesheets';
import { SPACING } from '../../theme/tokens';
import { addDaysToDate, formatDate, formatDateRange, getWeekStart, type LocalDate } from '../../utils/dates';
import { formatDuration } from '../../utils/duration';
import { listWeekDates } from '../../utils/periods';
import { formatCount, joinDetails } from '../../utils/text';
import { canApproveTimesheet, getTimesheetPill } from '../attendance/attendanceTexts';
import { TimesheetCell } from '../attendance/TimesheetCell';
import { useApproveAction } from '../attendance/useApproveAction';
import { PagedList } from '../common/PagedList';

function UserWeekRow({
  week: { userId, displayName, timesheets },
  weekStart,
  today,
}: {
  week: UserTimesheets;
  weekStart: LocalDate;
  today: LocalDate;
}) {
  const approvableDays = timesheets.filter(canApproveTimesheet);
  const approveAction = useApproveAction(approvableDays);
  const overtimeMin = sumBy(timesheets, (day) => day.overtimeMin);
  const leadingDay = timesheets.find((day) => day.status === 'open') ?? timesheets[0];
  return (
    <>
      <ListRow
        title={displayName}
        detail={joinDetails(
          formatDuration(sumBy(timesheets, (day) => day.workedMin)),
          overtimeMin > 0 && `${formatDuration(overtimeMin)} overtime`,
        )}
        leading={<Avatar name={displayName} />}
        trailing={
          approvableDays.length > 0 ? (
            <Button
              label={`Approve ${approvableDays.length}`}
              variant="secondary"
              isCompact
              {...approveAction}
            />
          ) : (
            leadingDay && <Pill {...getTimesheetPill(leadingDay)} />
          )
        }
      />
      <View style={styles.week}>
        {listWeekDates(weekStart).map((date) => (
          <TimesheetCell
            key={date}
            userId={userId}
            date={date}
            today={today}
            label={formatDate(date, 'EEE')}
            timesheet={timesheets.find((day) => day.date === date)}
          />
        ))}
      </View>
    </>
  );
}

export function ApprovalList({ header, initialDate }: { header: ReactNode; initialDate?: LocalDate | null }) {
  const today = useToday();
  const { weekStartsOn } = useCurrentUser().organization;
  const [from, setFrom] = useState(getWeekStart(initialDate ?? today, weekStartsOn));
  const to = addDaysToDate(from, 6);
  const query = useTimesheetsByUser({ from, to });
  const approvableDays = query.isPlaceholderData
    ? []
    : (query.data ?? []).flatMap((week) => week.timesheets).filter(canApproveTimesheet);
  const label = `Approve ${formatCount(approvableDays.length, 'day')}`;
  const approveAllAction = useApproveAction(approvableDays, () =>
    confirmAction({
      title: `${label}?`,
      message: 'These hours are marked as ready for payroll. Days with an open exception are left out.',
      confirmLabel: 'Approve',
    }),
  );

  return (
    <>
      <PagedList
        query={query}
        header={
          <>
            {header}
            <PeriodStepper
              label={formatDateRange(from, to)}
              unit="week"
              hasNext={to < today}
              onStep={(direction) => setFrom(addDaysToDate(from, 7 * direction))}
            />
          </>
        }
        getKey={(week) => week.userId}
        emptyState={
          <EmptyState
            icon="stopwatch-outline"
            title="No hours this week"
            message="Your teams’ days appear here once they have checked in."
          />
        }
        renderRow={(week) => <UserWeekRow key={week.userId} week={week} weekStart={from} today={today} />}
      />
      {approvableDays.length > 0 && (
        <ScreenFooter>
          <Button label={label} icon="checkmark-done" {...approveAllAction} />
        </ScreenFooter>
      )}
    </>
  );
}

const styles = StyleSheet.create({ week: { flexDirection: 'row', paddingBottom: SPACING.md } });

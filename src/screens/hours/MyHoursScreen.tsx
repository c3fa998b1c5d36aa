import { sumBy } from 'es-toolkit';
import { useState } from 'react';
import { useCurrentUser } from '../../auth/AuthContext';
import { useToday } from '../../auth/useToday';
import { Card, ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconBox } from '../../components/IconBox';
import { Column, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { PeriodStepper } from '../../components/PeriodStepper';
import { Pill } from '../../components/Pill';
import { Screen } from '../../components/screen/Screen';
import { Text } from '../../components/Text';
import type { Timesheet } from '../../services/generated/api';
import { useUserTimesheets } from '../../services/timesheets';
import { addDaysToDate, formatDate, formatDateRange, getWeekStart } from '../../utils/dates';
import { formatDuration } from '../../utils/duration';
import { joinDetails } from '../../utils/text';
import { QueryView } from '../common/QueryView';

function TimesheetRow({ timesheet }: { timesheet: Timesheet }) {
  const { date, workedMin, breakMin, overtimeMin, late, openExceptionKinds } = timesheet;
  const needsReview = openExceptionKinds.length > 0;
  return (
    <ListRow
      title={formatDate(date, 'EEEE d MMM')}
      detail={joinDetails(
        breakMin > 0 && `${formatDuration(breakMin)} break`,
        overtimeMin > 0 && `${formatDuration(overtimeMin)} overtime`,
        late && 'Late',
        needsReview && 'To be reviewed',
      )}
      leading={
        needsReview ? (
          <IconBox icon="alert-circle-outline" tone="amber" />
        ) : (
          <IconBox icon="calendar-outline" tone="indigo" />
        )
      }
      trailing={
        <Text variant="bodyStrong" isTabular>
          {formatDuration(workedMin)}
        </Text>
      }
    />
  );
}

function WeekTimesheets({ timesheets }: { timesheets: Timesheet[] }) {
  if (timesheets.length === 0)
    return (
      <EmptyState
        icon="stopwatch-outline"
        title="No hours this week"
        message="A day counts here once you have checked out and your phone has synced."
      />
    );
  const overtimeMin = sumBy(timesheets, (timesheet) => timesheet.overtimeMin);
  return (
    <>
      <Card>
        <Row>
          <Column isFlexible>
            <Text variant="detail" color="secondary">
              Worked
            </Text>
            <Text variant="figure">
              {formatDuration(sumBy(timesheets, (timesheet) => timesheet.workedMin))}
            </Text>
          </Column>
          {overtimeMin > 0 && <Pill label={`${formatDuration(overtimeMin)} overtime`} tone="amber" />}
        </Row>
      </Card>
      <ListCard>
        {timesheets.map((timesheet) => (
          <TimesheetRow key={timesheet.date} timesheet={timesheet} />
        ))}
      </ListCard>
    </>
  );
}

export function MyHoursScreen() {
  const { id: userId, organization } = useCurrentUser();
  const [weekOffset, setWeekOffset] = useState(0);
  const from = addDaysToDate(getWeekStart(useToday(), organization.weekStartsOn), weekOffset * 7);
  const to = addDaysToDate(from, 6);
  const query = useUserTimesheets({ from, to, userId });
  return (
    <Screen title="My hours" onRefresh={query.refetch}>
      <PeriodStepper
        label={formatDateRange(from, to)}
        unit="week"
        hasNext={weekOffset < 0}
        onStep={(direction) => setWeekOffset(weekOffset + direction)}
      />
      <QueryView query={query}>{(timesheets) => <WeekTimesheets timesheets={timesheets} />}</QueryView>
    </Screen>
  );
}

import { sumBy } from 'es-toolkit/math/sumBy';
import { useEffect, useState } from 'react';
import { useCurrentUser, useUserSession } from '../../auth/AuthContext';
import { useToday } from '../../auth/useToday';
import { Card, ListCard } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { PeriodStepper } from '../../components/PeriodStepper';
import { Pill } from '../../components/Pill';
import { Screen } from '../../components/screen/Screen';
import { Section } from '../../components/Section';
import { WeekGridSkeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import type { Timesheet } from '../../services/generated/api';
import { useUserTimesheets } from '../../services/timesheets';
import { formatDate } from '../../utils/dates';
import { formatDuration } from '../../utils/duration';
import { getMonthStart, listMonthWeeks } from '../../utils/periods';
import { formatCount } from '../../utils/text';
import { CorrectionRequestRow } from '../attendance/CorrectionRequestRow';
import { useOwnRequests } from '../attendance/useOwnRequests';
import { QueryView } from '../common/QueryView';
import type { ScreenProps } from '../routes';
import { HoursCalendar } from './HoursCalendar';

function MonthTotals({ timesheets }: { timesheets: Timesheet[] }) {
  const overtimeMin = sumBy(timesheets, (timesheet) => timesheet.overtimeMin);
  return (
    <Card>
      <Column>
        <Row>
          <Column isFlexible>
            <Text variant="detail" color="secondary">
              {timesheets.length > 0
                ? `Worked on ${formatCount(timesheets.length, 'day')}`
                : 'No hours this month'}
            </Text>
          </Column>
          {overtimeMin > 0 && <Pill label={`${formatDuration(overtimeMin)} overtime`} tone="amber" />}
        </Row>
        <Text variant="figure">{formatDuration(sumBy(timesheets, (timesheet) => timesheet.workedMin))}</Text>
      </Column>
    </Card>
  );
}

export function MyHoursScreen({ navigation }: ScreenProps<'MyHours'>) {
  const { id: userId, organization } = useCurrentUser();
  const { sync } = useUserSession();
  const today = useToday();
  const requests = useOwnRequests();
  const [monthOffset, setMonthOffset] = useState(0);
  const monthStart = getMonthStart(today, monthOffset);
  const weeks = listMonthWeeks(monthStart, organization.weekStartsOn);
  const dates = weeks.flat();
  const query = useUserTimesheets({ from: dates[0] ?? monthStart, to: dates.at(-1) ?? monthStart, userId });
  // The requests' statuses arrive with a sync.
  useEffect(() => void sync.requestSync(), [sync]);

  return (
    <Screen title="My hours" onRefresh={() => Promise.all([query.refetch(), sync.requestSync()])}>
      <PeriodStepper
        label={formatDate(monthStart, 'MMMM yyyy')}
        unit="month"
        hasNext={monthOffset < 0}
        onStep={(direction) => setMonthOffset(monthOffset + direction)}
      />
      <QueryView query={query} skeleton={<WeekGridSkeleton rowCount={6} />}>
        {(timesheets) => (
          <>
            <MonthTotals
              timesheets={timesheets.filter(({ date }) => date.slice(0, 7) === monthStart.slice(0, 7))}
            />
            <HoursCalendar userId={userId} today={today} weeks={weeks} timesheets={timesheets} />
            <Text variant="detail" color="secondary" isCentered>
              Tap a day to see its entries or request a correction.
            </Text>
          </>
        )}
      </QueryView>
      {requests.length > 0 && (
        <Section label="My requests">
          <ListCard>
            {requests.map((request) => (
              <CorrectionRequestRow
                key={request.id}
                request={request}
                onPress={() => navigation.navigate('AttendanceDay', { userId, date: request.date })}
              />
            ))}
          </ListCard>
        </Section>
      )}
    </Screen>
  );
}

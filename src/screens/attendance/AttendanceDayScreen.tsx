import { useState } from 'react';
import { useCurrentUser, useHasPermission } from '../../auth/AuthContext';
import { useToday } from '../../auth/useToday';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { IconBox } from '../../components/IconBox';
import { Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { PeriodStepper } from '../../components/PeriodStepper';
import { Screen } from '../../components/screen/Screen';
import { Section } from '../../components/Section';
import { CardSkeleton, ListSkeleton } from '../../components/Skeleton';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useAttendanceDay } from '../../services/attendance';
import { addDaysToDate, formatDate } from '../../utils/dates';
import { QueryView } from '../common/QueryView';
import type { ScreenProps } from '../routes';
import { canApproveTimesheet } from './attendanceTexts';
import { CorrectionRequestSheet } from './CorrectionRequestSheet';
import { CorrectionSheet } from './CorrectionSheet';
import { DayEventRow } from './DayEventRow';
import { DayExceptions, DayRequests } from './DayReviewSections';
import { DaySummaryCard } from './DaySummaryCard';
import type { ChangeTarget } from './EventChangeSheet';
import { suggestMissingEvent } from './suggestMissingEvent';
import { useApproveAction } from './useApproveAction';
import { WholeDaySheet } from './WholeDaySheet';

const DAY_SKELETON = (
  <>
    <CardSkeleton bodyHeight={120} />
    <ListSkeleton rowCount={4} />
  </>
);

export function AttendanceDayScreen({ route, navigation }: ScreenProps<'AttendanceDay'>) {
  const { userId, date } = route.params;
  const today = useToday();
  const isOwnDay = useCurrentUser().id === userId;
  const canRequest = useHasPermission('attendance.record') && isOwnDay;
  const query = useAttendanceDay(userId, date);
  const reviewedDay = query.data?.canReview ? query.data : null;
  const approvableDays =
    reviewedDay?.timesheet && canApproveTimesheet(reviewedDay.timesheet) ? [reviewedDay.timesheet] : [];
  const approveAction = useApproveAction(approvableDays);
  const [target, setTarget] = useState<ChangeTarget | null>(null);
  const wholeDaySheet = useDisclosure();

  const closeChangeSheet = () => setTarget(null);
  // A request needs no loaded day, so it also works offline.
  const addEvent = () =>
    setTarget(
      query.data
        ? suggestMissingEvent(query.data)
        : { date, eventId: null, type: 'check_in', occurredAt: null },
    );

  const footer = reviewedDay ? (
    <Row>
      <Button label="Add entry" icon="add" variant="secondary" isFlexible onPress={addEvent} />
      {!reviewedDay.timesheet && <Button label="Enter the day" isFlexible onPress={wholeDaySheet.open} />}
      {approvableDays.length > 0 && (
        <Button label="Approve day" icon="checkmark" isFlexible {...approveAction} />
      )}
    </Row>
  ) : (
    canRequest && <Button label="Request a missing entry" icon="add" variant="secondary" onPress={addEvent} />
  );

  return (
    <Screen
      title={isOwnDay ? 'My day' : (query.data?.displayName ?? 'Day')}
      footer={date <= today && footer}
      onRefresh={query.refetch}
    >
      <PeriodStepper
        label={formatDate(date, 'EEEE d MMM yyyy')}
        unit="day"
        hasNext={date < today}
        onStep={(direction) => navigation.setParams({ date: addDaysToDate(date, direction) })}
      />
      <QueryView query={query} skeleton={DAY_SKELETON}>
        {(day) => (
          <>
            {day.isLocked && (
              <Banner
                tone="neutral"
                icon="lock-closed"
                message="This day is closed for payroll. An administrator can unlock it."
              />
            )}
            <DaySummaryCard day={day} />
            <DayExceptions day={day} onAddEvent={addEvent} onEnterDay={wholeDaySheet.open} />
            <DayRequests day={day} />
            <Section label="Entries">
              <ListCard>
                {day.events.length === 0 && (
                  <ListRow
                    title="Nothing was recorded"
                    leading={<IconBox icon="time-outline" tone="neutral" />}
                  />
                )}
                {day.events.map((event) => (
                  <DayEventRow
                    key={event.id}
                    event={event}
                    date={date}
                    onPress={
                      day.canReview || canRequest
                        ? () => setTarget({ ...event, date, eventId: event.id })
                        : undefined
                    }
                  />
                ))}
              </ListCard>
            </Section>
          </>
        )}
      </QueryView>
      {target &&
        (reviewedDay ? (
          <CorrectionSheet day={reviewedDay} target={target} onClose={closeChangeSheet} />
        ) : (
          <CorrectionRequestSheet target={target} onClose={closeChangeSheet} />
        ))}
      {wholeDaySheet.isOpen && reviewedDay && (
        <WholeDaySheet day={reviewedDay} onClose={wholeDaySheet.close} />
      )}
    </Screen>
  );
}

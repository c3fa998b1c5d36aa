import { sumBy } from 'es-toolkit/math/sumBy';
import { useTimeFormat } from '../../auth/useTimeFormat';
import { Card } from '../../components/Card';
import { DetailGrid } from '../../components/DetailGrid';
import { Column, Row } from '../../components/Layout';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import type { AttendanceDay, Timesheet } from '../../services/generated/api';
import { formatDuration } from '../../utils/duration';
import { getTimesheetPill } from './attendanceTexts';

function WorkedTimeBreakdown({
  timesheet: { workedMin, breakMin, overtimeMin, dailyOvertimeMin, weeklyOvertimeMin },
}: {
  timesheet: Timesheet;
}) {
  const minutesByLabel = { Span: workedMin + breakMin, '− Break': breakMin, '= Worked': workedMin };
  return (
    <>
      <DetailGrid
        isSingleRow
        details={Object.entries(minutesByLabel).map(([label, minutes]) => ({
          label,
          value: formatDuration(minutes),
        }))}
      />
      {overtimeMin > 0 && (
        <Row canWrap>
          <Pill label={`${formatDuration(overtimeMin)} overtime`} tone="amber" />
          {weeklyOvertimeMin > 0 && (
            <Text variant="detail" color="secondary">
              {formatDuration(dailyOvertimeMin)} daily and {formatDuration(weeklyOvertimeMin)} weekly
            </Text>
          )}
        </Row>
      )}
    </>
  );
}

export function DaySummaryCard({ day: { timesheet, shifts } }: { day: AttendanceDay }) {
  const { formatTimeRange } = useTimeFormat();
  const unpaidBreakMin = sumBy(shifts, (shift) => shift.unpaidBreakMin);
  const breakText = unpaidBreakMin > 0 ? `, with at least ${formatDuration(unpaidBreakMin)} break` : '';
  return (
    <Card>
      <Column>
        <Row canWrap>
          <Column isFlexible>
            <Text variant="detail" color="secondary">
              Worked
            </Text>
          </Column>
          {timesheet?.late && <Pill label="Late" tone="amber" />}
          {timesheet && <Pill {...getTimesheetPill(timesheet)} />}
        </Row>
        <Text variant="figure">{formatDuration(timesheet?.workedMin ?? 0)}</Text>
        <Text variant="detail" color="secondary">
          {shifts.length > 0
            ? `Planned ${shifts.map(({ start, end }) => formatTimeRange(start, end)).join(' and ')}${breakText}`
            : 'No shift planned'}
        </Text>
      </Column>
      {timesheet && <WorkedTimeBreakdown timesheet={timesheet} />}
      {timesheet?.hasOpenSession && (
        <Text variant="detail" color="secondary">
          The current shift counts after check-out.
        </Text>
      )}
    </Card>
  );
}

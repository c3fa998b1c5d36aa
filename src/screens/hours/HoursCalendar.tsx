import { sumBy } from 'es-toolkit/math/sumBy';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import type { Timesheet } from '../../services/generated/api';
import { SPACING } from '../../theme/tokens';
import { formatDate, type LocalDate } from '../../utils/dates';
import { formatCompactDuration } from '../../utils/duration';
import { TimesheetCell } from '../attendance/TimesheetCell';

const TOTAL_HEADING = 'Week';

interface HoursCalendarProps {
  userId: string;
  today: LocalDate;
  weeks: LocalDate[][];
  timesheets: Timesheet[];
}

export function HoursCalendar({ userId, today, weeks, timesheets }: HoursCalendarProps) {
  const headings = [...(weeks[0] ?? []).map((date) => formatDate(date, 'EEE')), TOTAL_HEADING];
  return (
    <Card style={styles.card}>
      <View style={[styles.row, styles.headings]}>
        {headings.map((heading) => (
          <Text
            key={heading}
            variant="caption"
            color="secondary"
            isCentered
            allowFontScaling={false}
            style={heading === TOTAL_HEADING ? styles.totalColumn : styles.dayColumn}
          >
            {heading}
          </Text>
        ))}
      </View>
      {weeks.map((dates) => {
        const weekTimesheets = timesheets.filter(({ date }) => dates.includes(date));
        return (
          <View key={dates[0]} style={styles.row}>
            {dates.map((date) => (
              <TimesheetCell
                key={date}
                userId={userId}
                date={date}
                today={today}
                label={formatDate(date, 'd')}
                timesheet={weekTimesheets.find((day) => day.date === date)}
              />
            ))}
            <Text variant="caption" isCentered allowFontScaling={false} style={styles.totalColumn}>
              {weekTimesheets.length > 0 &&
                formatCompactDuration(sumBy(weekTimesheets, (day) => day.workedMin))}
            </Text>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 1, paddingLeft: 6, paddingRight: 2, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  headings: { paddingBottom: SPACING.xs },
  dayColumn: { flex: 1 },
  totalColumn: { width: 42 },
});

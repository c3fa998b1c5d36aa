import { View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { Timesheet } from '../../services/generated/api';
import type { Tone } from '../../theme/colors';
import { createStyles, useColors } from '../../theme/ThemeContext';
import { SIZES } from '../../theme/tokens';
import { formatDate, type LocalDate } from '../../utils/dates';
import { formatCompactDuration, formatDuration } from '../../utils/duration';
import { useAppNavigation } from '../routes';
import { getTimesheetPill } from './attendanceTexts';

/** A second signal beside the status colour. */
const STATUS_ICONS: Partial<Record<Tone, IconName>> = {
  amber: 'alert-circle',
  green: 'checkmark-circle',
  neutral: 'lock-closed',
};

interface TimesheetCellProps {
  userId: string;
  date: LocalDate;
  today: LocalDate;
  label: string;
  timesheet: Timesheet | undefined;
}

/** One day of a week or month grid. Opens the day view. */
export function TimesheetCell({ userId, date, today, label, timesheet }: TimesheetCellProps) {
  const styles = useStyles();
  const { tones } = useColors();
  const navigation = useAppNavigation();
  const pill = timesheet && getTimesheetPill(timesheet);
  const icon = pill && STATUS_ICONS[pill.tone];
  const color = pill?.tone ?? 'secondary';
  const hoursText = timesheet?.hasOpenSession
    ? 'Now'
    : timesheet && formatCompactDuration(timesheet.workedMin);
  return (
    <Touchable
      aria-label={`${formatDate(date)}: ${timesheet ? `${formatDuration(timesheet.workedMin)}, ${pill?.label}` : 'no hours'}`}
      disabled={date > today && !timesheet}
      onPress={() => navigation.navigate('AttendanceDay', { userId, date })}
      style={styles.target}
    >
      <View
        style={[
          styles.cell,
          pill && { backgroundColor: tones[pill.tone].background },
          date === today && styles.today,
        ]}
      >
        <Text variant="pill" color={pill ? 'text' : 'secondary'} allowFontScaling={false}>
          {label}
        </Text>
        <Text variant="caption" color={color} allowFontScaling={false}>
          {hoursText ?? ' '}
        </Text>
      </View>
      {icon && (
        <View style={styles.badge}>
          <Icon name={icon} size={11} color={color} />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  target: { flex: 1, padding: 1.5 },
  cell: {
    minHeight: SIZES.touchTarget + 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    backgroundColor: colors.page,
  },
  today: { borderWidth: 1.5, borderColor: colors.accent },
  badge: { position: 'absolute', top: 0, right: 0 },
}));

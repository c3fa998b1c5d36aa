import { View } from 'react-native';
import { useCurrentUser } from '../../auth/AuthContext';
import { Card } from '../../components/Card';
import { PeriodStepper } from '../../components/PeriodStepper';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createStyles } from '../../theme/ThemeContext';
import { RADIUS, SIZES, SPACING } from '../../theme/tokens';
import { formatDate, formatDateRange, getWeekStart, type LocalDate } from '../../utils/dates';
import {
  listWeekDates,
  listWeekStarts,
  stepDate,
  type DateRange,
  type PeriodUnit,
} from '../../utils/periods';
import { formatCount } from '../../utils/text';

interface CalendarDayProps {
  date: LocalDate;
  shiftCount: number;
  hasWeekday: boolean;
  isSelected: boolean;
  isToday: boolean;
  onPress: () => void;
}

function CalendarDay({ date, shiftCount, hasWeekday, isSelected, isToday, onPress }: CalendarDayProps) {
  const styles = useStyles();
  const numberColor = isToday ? 'accent' : 'text';
  return (
    <Touchable
      aria-label={`${formatDate(date, 'EEEE d MMMM')}, ${formatCount(shiftCount, 'shift')}`}
      onPress={onPress}
      style={[styles.column, styles.day, isToday && styles.today, isSelected && styles.accent]}
    >
      {hasWeekday && (
        <Text variant="detail" color={isSelected ? 'onAccent' : 'secondary'} maxFontSizeMultiplier={1.2}>
          {formatDate(date, 'EEE')}
        </Text>
      )}
      <Text
        variant={hasWeekday ? 'heading' : 'bodyStrong'}
        color={isSelected ? 'onAccent' : numberColor}
        maxFontSizeMultiplier={1.3}
      >
        {formatDate(date, 'd')}
      </Text>
      <View style={[styles.dot, shiftCount > 0 && (isSelected ? styles.onAccent : styles.accent)]} />
    </Touchable>
  );
}

interface RosterCalendarProps {
  unit: PeriodUnit;
  period: DateRange;
  selectedDate: LocalDate;
  today: LocalDate;
  shiftCounts: Record<LocalDate, number>;
  onStep: (date: LocalDate) => void;
  onSelect: (date: LocalDate) => void;
}

export function RosterCalendar({
  unit,
  period,
  selectedDate,
  today,
  shiftCounts,
  onStep,
  onSelect,
}: RosterCalendarProps) {
  const styles = useStyles();
  const { weekStartsOn } = useCurrentUser().organization;

  const renderDay = (date: LocalDate) =>
    date < period.from || date > period.to ? (
      <View key={date} style={styles.column} />
    ) : (
      <CalendarDay
        key={date}
        date={date}
        shiftCount={shiftCounts[date] ?? 0}
        hasWeekday={unit === 'week'}
        isSelected={date === selectedDate}
        isToday={date === today}
        onPress={() => onSelect(date)}
      />
    );

  return (
    <Card style={styles.card}>
      <PeriodStepper
        label={
          unit === 'week' ? formatDateRange(period.from, period.to) : formatDate(period.from, 'MMMM yyyy')
        }
        unit={unit}
        onStep={(direction) => onStep(stepDate(selectedDate, unit, direction))}
      />
      {unit === 'month' && (
        <View aria-hidden style={[styles.week, styles.weekdays]}>
          {listWeekDates(getWeekStart(period.from, weekStartsOn)).map((date) => (
            <Text
              key={date}
              variant="detail"
              color="secondary"
              isCentered
              maxFontSizeMultiplier={1.2}
              style={styles.column}
            >
              {formatDate(date, 'EEE')}
            </Text>
          ))}
        </View>
      )}
      {listWeekStarts(period, weekStartsOn).map((weekStart) => (
        <View key={weekStart} style={styles.week}>
          {listWeekDates(weekStart).map(renderDay)}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { gap: 0, paddingHorizontal: 6, paddingTop: 2, paddingBottom: 10 },
  week: { flexDirection: 'row' },
  weekdays: { paddingBottom: SPACING.xs },
  column: { flex: 1 },
  day: {
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 7,
    borderRadius: RADIUS.field,
  },
  today: { backgroundColor: colors.tones.indigo.background },
  dot: { width: 5, height: 5, marginTop: 3, borderRadius: RADIUS.full },
  accent: { backgroundColor: colors.accent },
  onAccent: { backgroundColor: colors.onAccent },
}));

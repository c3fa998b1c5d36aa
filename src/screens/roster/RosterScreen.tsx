import { groupBy } from 'es-toolkit/array/groupBy';
import { mapValues } from 'es-toolkit/object/mapValues';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCurrentUser } from '../../auth/AuthContext';
import { useToday } from '../../auth/useToday';
import { EmptyState } from '../../components/EmptyState';
import type { Option } from '../../components/OptionRow';
import { Screen } from '../../components/screen/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { ListSkeleton } from '../../components/Skeleton';
import { getLocalDate, type LocalDate } from '../../utils/dates';
import { formatDuration } from '../../utils/duration';
import { getPeriod, type PeriodUnit } from '../../utils/periods';
import { formatCount, joinDetails } from '../../utils/text';
import { LoadError, StaleDataBanner } from '../common/QueryErrors';
import type { ScreenProps } from '../routes';
import { ChangeBanners } from './ChangeBanners';
import { RosterCalendar } from './RosterCalendar';
import { RosterDay } from './RosterDay';
import { sumPlannedMinutes } from './shiftDisplay';
import { usePeriodRoster } from './usePeriodRoster';

const UNIT_OPTIONS: Option<PeriodUnit>[] = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
];

export function RosterScreen({ navigation, route }: ScreenProps<'Roster'>) {
  const { timezone, weekStartsOn } = useCurrentUser().organization;
  const today = useToday();
  const [unit, setUnit] = useState<PeriodUnit>('week');
  const selectedDate = route.params?.date ?? today;
  const period = getPeriod(selectedDate, unit, weekStartsOn);
  const { roster, query } = usePeriodRoster(selectedDate, period);

  const shifts = roster?.shifts ?? [];
  const shiftsByDate = groupBy(shifts, (shift) => getLocalDate(shift.start, timezone));
  const totals = joinDetails(
    formatCount(shifts.length, 'shift'),
    `${formatDuration(sumPlannedMinutes(shifts))} planned`,
  );

  const showDay = (date: LocalDate) => {
    navigation.setParams({ date });
    setUnit('week');
  };

  return (
    <Screen
      title="Roster"
      subtitle={shifts.length > 0 ? totals : 'Your shifts'}
      onRefresh={query.refetch}
      actions={
        <View style={styles.unitControl}>
          <SegmentedControl options={UNIT_OPTIONS} value={unit} onChange={setUnit} />
        </View>
      }
    >
      <RosterCalendar
        unit={unit}
        period={period}
        selectedDate={selectedDate}
        today={today}
        shiftCounts={mapValues(shiftsByDate, (dayShifts) => dayShifts.length)}
        onStep={(date) => navigation.setParams({ date })}
        onSelect={showDay}
      />
      {!roster &&
        (query.isError ? (
          <LoadError error={query.error} isSection={unit === 'month'} onRetry={query.refetch} />
        ) : (
          <ListSkeleton />
        ))}
      {roster && (
        <>
          <StaleDataBanner query={query} />
          <ChangeBanners shifts={roster.changedShifts} />
          {shifts.length === 0 && (
            <EmptyState
              icon="calendar-outline"
              title="No shifts published yet"
              message={`We will let you know when your manager publishes shifts for this ${unit}.`}
            />
          )}
          {Object.entries(shiftsByDate).map(([date, dayShifts]) => (
            <RosterDay
              key={date}
              date={date}
              shifts={dayShifts}
              workedMin={roster.workedDays.find((day) => day.date === date)?.workedMin}
              isToday={date === today}
              isSelected={date === selectedDate}
            />
          ))}
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ unitControl: { minWidth: 126 } });

import { View } from 'react-native';
import { ListCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import type { Shift } from '../../services/generated/api';
import { createStyles } from '../../theme/ThemeContext';
import { RADIUS } from '../../theme/tokens';
import { formatDate, type LocalDate } from '../../utils/dates';
import { formatDuration } from '../../utils/duration';
import { useAppNavigation } from '../routes';
import { ShiftRow } from './ShiftRow';
import { useShiftFormat } from './useShiftFormat';

interface RosterDayProps {
  date: LocalDate;
  shifts: Shift[];
  workedMin: number | undefined;
  isToday: boolean;
  isSelected: boolean;
}

export function RosterDay({ date, shifts, workedMin, isToday, isSelected }: RosterDayProps) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { isOvernight } = useShiftFormat();

  const renderStatus = (shift: Shift) => {
    if (shift.pendingChange === 'changed') return <Pill label="Changed" tone="amber" />;
    if (workedMin && shift === shifts.at(-1))
      return <Pill label={formatDuration(workedMin) + (shifts.length > 1 ? ' total' : '')} tone="green" />;
    if (isToday) return <Pill label="Today" tone="indigo" />;
    if (shift.pendingChange === 'added') return <Pill label="New" tone="sky" />;
    return isOvernight(shift) && <Icon name="moon-outline" color="secondary" />;
  };

  return (
    <Row gap="md">
      <Column isCentered accessible style={styles.date}>
        <Text variant="detail" color={isSelected ? 'accent' : 'secondary'} maxFontSizeMultiplier={1.2}>
          {formatDate(date, 'EEE')}
        </Text>
        <Text variant="heading" color={isSelected ? 'accent' : 'text'} maxFontSizeMultiplier={1.3}>
          {formatDate(date, 'd')}
        </Text>
      </Column>
      <View style={[styles.shifts, isSelected && styles.selected]}>
        <ListCard>
          {shifts.map((shift) => (
            <ShiftRow
              key={shift.id}
              shift={shift}
              trailing={renderStatus(shift)}
              onPress={() => navigation.navigate('Shift', { shiftId: shift.id })}
            />
          ))}
        </ListCard>
      </View>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  date: { width: 36 },
  shifts: { flex: 1, borderRadius: RADIUS.card },
  selected: { boxShadow: `0 0 0 1.5px ${colors.accent}` },
}));

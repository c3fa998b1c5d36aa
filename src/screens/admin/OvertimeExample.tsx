import { sumBy } from 'es-toolkit/math/sumBy';
import { StyleSheet } from 'react-native';
import { Card, Divider } from '../../components/Card';
import { Row } from '../../components/Layout';
import { CardSkeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useOvertimeExample } from '../../services/administration';
import type { OvertimeExampleDay, OvertimePolicy } from '../../services/generated/api';
import { SPACING } from '../../theme/tokens';
import type { TextVariant } from '../../theme/typography';
import { formatDuration } from '../../utils/duration';
import { QueryView } from '../common/QueryView';

const FIGURES = ['workedMin', 'dailyOvertimeMin', 'weeklyOvertimeMin'] as const;

function formatTotals(days: OvertimeExampleDay[]): string[] {
  return FIGURES.map((figure) => sumBy(days, (day) => day[figure])).map((minutes) =>
    minutes > 0 ? formatDuration(minutes) : '–',
  );
}

function TableRow({ cells, variant }: { cells: string[]; variant: TextVariant }) {
  return (
    <Row gap="xs" accessible>
      {cells.map((cell, index) => (
        <Text
          key={index}
          variant={variant}
          color={variant === 'detail' ? 'secondary' : 'text'}
          isTabular
          style={[styles.cell, index > 0 && styles.figure]}
        >
          {cell}
        </Text>
      ))}
    </Row>
  );
}

export function OvertimeExample({
  overtimeDailyMin,
  overtimeWeeklyMin,
}: Pick<OvertimePolicy, 'overtimeDailyMin' | 'overtimeWeeklyMin'>) {
  const query = useOvertimeExample({
    overtimeDailyMin: overtimeDailyMin ?? undefined,
    overtimeWeeklyMin: overtimeWeeklyMin ?? undefined,
  });
  return (
    <QueryView query={query} isSection skeleton={<CardSkeleton bodyHeight={220} />}>
      {({ days }) => (
        <Card style={styles.card}>
          <TableRow
            variant="detail"
            cells={['Example week', 'Worked', 'Daily overtime', 'Weekly overtime']}
          />
          <Divider />
          {days.map((day, index) => (
            <TableRow key={index} variant="body" cells={[`Day ${index + 1}`, ...formatTotals([day])]} />
          ))}
          <Divider />
          <TableRow variant="bodyStrong" cells={['Total', ...formatTotals(days)]} />
        </Card>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  cell: { flex: 1 },
  figure: { textAlign: 'right' },
});

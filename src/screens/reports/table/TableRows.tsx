import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasPermission } from '../../../auth/AuthContext';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { ReportFigures, ReportRow, ReportType } from '../../../services/generated/api';
import { SPACING } from '../../../theme/tokens';
import { formatDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { useAppNavigation } from '../../routes';
import { formatFigure, listAbsenceTexts, REPORT_DEFINITIONS } from '../reportDefinitions';
import type { ReportFilters } from '../reportFilters';
import { TableLine } from './TableLine';

interface FigureLineProps {
  type: ReportType;
  label: string;
  figures: ReportFigures;
  isTotal?: boolean;
  /** Notes after the label. */
  children?: ReactNode;
}

export function FigureLine({ type, label, figures, isTotal, children }: FigureLineProps) {
  return (
    <View style={styles.line}>
      <TableLine
        columns={REPORT_DEFINITIONS[type].tableColumns}
        renderCell={({ key }) => (
          <Text
            variant={isTotal ? 'detailStrong' : 'detail'}
            color={figures[key] > 0 ? 'text' : 'secondary'}
            isTabular
            style={styles.figure}
          >
            {formatFigure(figures, key)}
          </Text>
        )}
      >
        <Text variant={isTotal ? 'bodyStrong' : 'body'} numberOfLines={3}>
          {label}
        </Text>
        {children}
      </TableLine>
    </View>
  );
}

function describeUnresolvedDays({ date, figures }: ReportRow): string | null {
  if (figures.unresolvedDayCount === 0) return null;
  if (!date) return `${figures.unresolvedDayCount} unresolved`;
  return figures.openExceptionCount > 0 ? 'Open exception' : 'Not approved';
}

export function TableRow({ row, filters: { type, period } }: { row: ReportRow; filters: ReportFilters }) {
  const navigation = useAppNavigation();
  const canViewDay = useHasPermission('attendance.view');
  const { userId, displayName, date, figures } = row;
  const label = date ? formatDate(date) : displayName;
  const warning = describeUnresolvedDays(row);
  const hasAbsenceNote = type === 'attendance' || figures.workedMin === 0;
  const note = joinDetails(
    !date && !row.active && 'Has left',
    ...(hasAbsenceNote ? listAbsenceTexts(figures) : []),
  );
  const figureTexts = REPORT_DEFINITIONS[type].tableColumns
    .filter(({ key }) => figures[key] > 0)
    .map((column) => `${column.label} ${formatFigure(figures, column.key)}`);

  const openRow = () => {
    if (date) navigation.navigate('AttendanceDay', { userId, date });
    else navigation.navigate('EmployeeReport', { type, period, employee: { id: userId, name: displayName } });
  };

  return (
    <Touchable
      aria-label={joinDetails(label, ...figureTexts, note, warning)}
      disabled={date !== null && !canViewDay}
      onPress={openRow}
    >
      <FigureLine type={type} label={label} figures={figures}>
        {note || warning ? (
          <Text variant="pill" color="secondary">
            {note}
            {note && warning ? ' · ' : null}
            <Text variant="pill" color="amber">
              {warning}
            </Text>
          </Text>
        ) : null}
      </FigureLine>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: { paddingVertical: SPACING.md },
  figure: { textAlign: 'right' },
});

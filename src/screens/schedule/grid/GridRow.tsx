import { memo } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { ScheduleMember, Shift } from '../../../services/generated/api';
import { createStyles } from '../../../theme/ThemeContext';
import { SPACING } from '../../../theme/tokens';
import { formatDate } from '../../../utils/dates';
import { sumPlannedMinutes } from '../../roster/shiftDisplay';
import type { ShiftFormat } from '../../roster/useShiftFormat';
import { listCellShifts, matchesSite, type ScheduleCell, type ScheduleDay } from '../scheduleWeek';
import { CELL_HEIGHT, GRID_FONT_SCALE, type GridLayout } from './gridLayout';
import { BLOCK_RADIUS, ShiftBlock } from './ShiftBlock';

const MAX_BLOCK_COUNT = 2;

interface CellOptions {
  siteId: string | undefined;
  format: ShiftFormat;
  onCellPress: (cell: ScheduleCell) => void;
}

function GridCell({ member, day, siteId, format, onCellPress }: ScheduleCell & CellOptions) {
  const styles = useStyles();
  const shifts = listCellShifts({ member, day });
  const visibleShifts = shifts.length > MAX_BLOCK_COUNT ? shifts.slice(0, 1) : shifts;
  const hasWarning = (shift: Shift) => member.warnings.some((warning) => warning.shiftId === shift.id);
  const describeShift = (shift: Shift) =>
    [
      format.formatTimeRange(shift.start, shift.end),
      shift.status,
      hasWarning(shift) && 'warning',
      shift.pendingChange && 'not seen yet',
    ]
      .filter(Boolean)
      .join(', ');

  return (
    <Touchable
      aria-label={`${member.displayName}, ${formatDate(day.date, 'EEEE')}: ${shifts.map(describeShift).join('; ') || 'add shift'}`}
      onPress={() => onCellPress({ member, day })}
      style={styles.cell}
    >
      {/* Index keys let the list recycle a row's blocks. */}
      {visibleShifts.map((shift, index) => (
        <ShiftBlock
          key={index}
          shift={shift}
          format={format}
          hasWarning={hasWarning(shift)}
          isMuted={!matchesSite(shift, siteId)}
          isCompact={shifts.length > 1}
        />
      ))}
      {shifts.length > MAX_BLOCK_COUNT && (
        <View style={styles.placeholder}>
          <Text variant="caption" color="secondary" maxFontSizeMultiplier={GRID_FONT_SCALE}>
            +{shifts.length - 1}
          </Text>
        </View>
      )}
      {shifts.length === 0 && (
        <View style={styles.placeholder}>
          <Icon name="add" size={14} color="secondary" />
        </View>
      )}
    </Touchable>
  );
}

/** "Amara O." */
function abbreviateName(displayName: string): string {
  const [firstName, ...otherNames] = displayName.split(/\s+/);
  const [initial] = Array.from(otherNames.at(-1) ?? '');
  return initial ? `${firstName} ${initial}.` : displayName;
}

const formatHours = (totalMin: number) => String(Math.round(totalMin / 6) / 10);

function MemberLabel({ member, layout }: { member: ScheduleMember; layout: GridLayout }) {
  const styles = useStyles();
  const hasWarning = member.warnings.some((warning) => warning.shiftId === null);
  const contractHours = member.contractMin ? `/${formatHours(member.contractMin)}` : '';
  return (
    <View
      accessible
      style={[styles.label, layout.isStacked ? styles.stackedLabel : { width: layout.nameWidth }]}
    >
      <Text variant="pill" numberOfLines={1} maxFontSizeMultiplier={GRID_FONT_SCALE} style={styles.shrinking}>
        {layout.isStacked ? member.displayName : abbreviateName(member.displayName)}
      </Text>
      <View style={styles.hours}>
        <Text
          variant="caption"
          color={hasWarning ? 'amber' : 'secondary'}
          maxFontSizeMultiplier={GRID_FONT_SCALE}
        >
          {`${formatHours(sumPlannedMinutes(member.shifts))}${contractHours}h`}
        </Text>
        {hasWarning && <Icon name="warning" size={11} color="amber" />}
      </View>
    </View>
  );
}

interface GridRowProps extends CellOptions {
  member: ScheduleMember;
  days: ScheduleDay[];
  layout: GridLayout;
}

/** Memoized, so that an edit renders only the rows that it changed. */
export const GridRow = memo(function GridRow({ member, days, layout, ...cellOptions }: GridRowProps) {
  const styles = useStyles();
  return (
    <View style={[{ height: layout.rowHeight }, !layout.isStacked && styles.row]}>
      <MemberLabel member={member} layout={layout} />
      <View style={[styles.row, { width: 7 * layout.cellWidth }]}>
        {days.map((day, index) => (
          <GridCell key={index} member={member} day={day} {...cellOptions} />
        ))}
      </View>
    </View>
  );
});

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row' },
  cell: { flex: 1, height: CELL_HEIGHT, gap: 2, paddingHorizontal: 1.5, paddingVertical: 2.5 },
  placeholder: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: BLOCK_RADIUS,
    backgroundColor: colors.page,
  },
  label: { justifyContent: 'center', gap: 1, paddingLeft: SPACING.xs },
  stackedLabel: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingRight: SPACING.xs,
  },
  shrinking: { flexShrink: 1 },
  hours: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 2 },
}));

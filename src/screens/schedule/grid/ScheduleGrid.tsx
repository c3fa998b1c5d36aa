import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useToday } from '../../../auth/useToday';
import { Icon } from '../../../components/Icon';
import { Column } from '../../../components/Layout';
import { useRefreshControl } from '../../../components/screen/useRefreshControl';
import { Text } from '../../../components/Text';
import type { ScheduleMember, Shift } from '../../../services/generated/api';
import { createStyles } from '../../../theme/ThemeContext';
import { RADIUS, SPACING } from '../../../theme/tokens';
import { formatDate } from '../../../utils/dates';
import { useShiftFormat } from '../../roster/useShiftFormat';
import { listCellShifts, matchesSite, type ScheduleCell, type ScheduleDay } from '../scheduleWeek';
import { buildGridLayout, CELL_HEIGHT, GRID_FONT_SCALE, type GridLayout, type Size } from './gridLayout';
import { GridLegend, LEGEND_HEIGHT } from './GridLegend';
import { GridRow } from './GridRow';
import { BLOCK_RADIUS, ShiftBlock } from './ShiftBlock';
import { useShiftDrag } from './useShiftDrag';

interface GridData {
  members: ScheduleMember[];
  days: ScheduleDay[];
  siteId: string | undefined;
}

function DayHeader({ days, layout }: { days: ScheduleDay[]; layout: GridLayout }) {
  const styles = useStyles();
  const today = useToday();
  return (
    <View style={[styles.fixedRow, { paddingLeft: layout.nameWidth }]}>
      {days.map(({ date }) => (
        <Column key={date} isFlexible isCentered accessible>
          <Text
            variant="caption"
            color={date === today ? 'accent' : 'secondary'}
            maxFontSizeMultiplier={GRID_FONT_SCALE}
          >
            {formatDate(date, 'EEE')}
          </Text>
          <Text
            variant="button"
            color={date === today ? 'accent' : 'text'}
            maxFontSizeMultiplier={GRID_FONT_SCALE}
          >
            {formatDate(date, 'd')}
          </Text>
        </Column>
      ))}
    </View>
  );
}

function HeadcountRow({ members, days, siteId, layout }: GridData & { layout: GridLayout }) {
  const styles = useStyles();
  return (
    <View style={[styles.fixedRow, styles.headcounts]}>
      {!layout.isStacked && (
        <Text
          variant="caption"
          color="secondary"
          maxFontSizeMultiplier={GRID_FONT_SCALE}
          style={[styles.headcountLabel, { width: layout.nameWidth }]}
        >
          Staffed
        </Text>
      )}
      {days.map((day) => {
        const headcount = members.filter((member) =>
          listCellShifts({ member, day }).some((shift) => matchesSite(shift, siteId)),
        ).length;
        return (
          <View
            key={day.date}
            accessible
            role="summary"
            aria-label={`${formatDate(day.date, 'EEEE')}: ${headcount} staffed`}
            style={styles.headcount}
          >
            {layout.isStacked && <Icon name="person" size={10} color="secondary" />}
            <Text variant="detailStrong" isTabular maxFontSizeMultiplier={GRID_FONT_SCALE}>
              {headcount}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

interface ScheduleGridProps extends GridData {
  onRefresh: () => Promise<unknown>;
  onCellPress: (cell: ScheduleCell) => void;
  onDrop: (shift: Shift, target: ScheduleCell) => Promise<void>;
}

export function ScheduleGrid({ members, days, siteId, onRefresh, onCellPress, onDrop }: ScheduleGridProps) {
  const styles = useStyles();
  const format = useShiftFormat();
  const refreshControl = useRefreshControl(onRefresh);
  const [viewport, setViewport] = useState<Size>(useWindowDimensions());
  const layout = buildGridLayout(viewport);
  const { draggedShift, gesture, blockStyle, targetStyle, handleScroll } = useShiftDrag({
    members,
    days,
    layout,
    onDrop,
  });
  const overlayStyle = [styles.overlay, { width: layout.cellWidth }];

  return (
    <View style={styles.card}>
      <DayHeader days={days} layout={layout} />
      <GestureDetector gesture={gesture}>
        <Column
          style={[styles.rows, { height: members.length * layout.rowHeight + LEGEND_HEIGHT }]}
          collapsable={false}
          onLayout={(event) => setViewport(event.nativeEvent.layout)}
        >
          <FlashList
            data={members}
            keyExtractor={(member) => member.id}
            renderItem={({ item }) => (
              <GridRow
                member={item}
                days={days}
                layout={layout}
                siteId={siteId}
                format={format}
                onCellPress={onCellPress}
              />
            )}
            ListFooterComponent={GridLegend}
            scrollEnabled={!draggedShift}
            onScroll={handleScroll}
            refreshControl={refreshControl}
            maintainVisibleContentPosition={{ disabled: true }}
          />
          {draggedShift && (
            <>
              <Animated.View style={[overlayStyle, styles.target, targetStyle]} />
              <Animated.View
                role="status"
                aria-label="Moving shift"
                style={[overlayStyle, styles.draggedBlock, blockStyle]}
              >
                <ShiftBlock shift={draggedShift} format={format} />
              </Animated.View>
            </>
          )}
        </Column>
      </GestureDetector>
      <HeadcountRow members={members} days={days} siteId={siteId} layout={layout} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  // Wider than the page's padding, so that a day is 44 points wide on a 390-point phone.
  card: {
    flexShrink: 1,
    marginBottom: 'auto',
    marginHorizontal: -SPACING.md,
    paddingHorizontal: 3,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  rows: { flexShrink: 1 },
  fixedRow: { flexDirection: 'row', alignItems: 'center', paddingVertical: 7 },
  headcounts: { borderTopWidth: 1, borderColor: colors.border },
  headcountLabel: { paddingLeft: SPACING.sm },
  headcount: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 2 },
  overlay: {
    position: 'absolute',
    top: 0,
    left: 0,
    height: CELL_HEIGHT,
    borderRadius: BLOCK_RADIUS,
    pointerEvents: 'none',
  },
  target: { borderWidth: 2, borderColor: colors.accent },
  draggedBlock: { boxShadow: `0 6px 16px ${colors.backdrop}` },
}));

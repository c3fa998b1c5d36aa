import { clamp } from 'es-toolkit/math/clamp';
import { useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import type { ScheduleMember, Shift } from '../../../services/generated/api';
import { playHaptic } from '../../../utils/haptics';
import { listCellShifts, type ScheduleCell, type ScheduleDay } from '../scheduleWeek';
import { CELL_HEIGHT, locateCell, type GridLayout, type Point } from './gridLayout';

const LONG_PRESS_MS = 300;

interface DragOptions {
  members: ScheduleMember[];
  days: ScheduleDay[];
  layout: GridLayout;
  /** The dragged block stays on `target` until this settles. */
  onDrop: (shift: Shift, target: ScheduleCell) => Promise<void>;
}

/** One gesture for the whole grid. Rows have a fixed height, so a position gives its cell. */
export function useShiftDrag({ members, days, layout, onDrop }: DragOptions) {
  const [drag, setDrag] = useState<{ shift: Shift; isDropped: boolean } | null>(null);
  const scrollOffset = useSharedValue(0);
  const blockPosition = useSharedValue<Point>({ x: 0, y: 0 });
  const targetPosition = useSharedValue<Point | null>(null);

  /** `point` and `position` are relative to the visible area. */
  const findCell = (point: Point) => {
    const { rowIndex, dayIndex, origin } = locateCell(layout, {
      x: point.x,
      y: point.y + scrollOffset.get(),
    });
    const member = members[rowIndex];
    const day = days[dayIndex];
    const isVisible = point.y >= 0 && point.y <= layout.viewportHeight;
    return isVisible && member && day
      ? { member, day, position: { x: origin.x, y: origin.y - scrollOffset.get() } }
      : null;
  };

  const moveBlock = (point: Point) => {
    // Above the finger, which would hide it.
    blockPosition.set({ x: point.x - layout.cellWidth / 2, y: point.y - CELL_HEIGHT });
    targetPosition.set(findCell(point)?.position ?? null);
  };

  const startDrag = (point: Point) => {
    const cell = findCell(point);
    if (!cell) return;
    const shifts = listCellShifts(cell);
    const shiftIndex = Math.floor(((point.y - cell.position.y) / CELL_HEIGHT) * shifts.length);
    const shift = shifts[clamp(shiftIndex, 0, shifts.length - 1)];
    if (!shift) return;
    moveBlock(point);
    setDrag({ shift, isDropped: false });
    playHaptic('success');
  };

  const endDrag = (point: Point, isCompleted: boolean) => {
    const target = isCompleted ? findCell(point) : null;
    if (!drag || !target || listCellShifts(target).some(({ id }) => id === drag.shift.id))
      return setDrag(null);
    blockPosition.set(target.position);
    setDrag({ ...drag, isDropped: true });
    void onDrop(drag.shift, target).finally(() => setDrag(null));
  };

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .enabled(!drag?.isDropped)
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart(startDrag)
    .onUpdate(moveBlock)
    .onEnd(endDrag);
  const blockStyle = useAnimatedStyle(() => {
    const { x, y } = blockPosition.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: 1.1 }] };
  });
  const targetStyle = useAnimatedStyle(() => {
    const position = targetPosition.get();
    return {
      opacity: position ? 1 : 0,
      transform: [{ translateX: position?.x ?? 0 }, { translateY: position?.y ?? 0 }],
    };
  });
  const handleScroll = (event: NativeSyntheticEvent<NativeScrollEvent>) =>
    scrollOffset.set(event.nativeEvent.contentOffset.y);

  return { draggedShift: drag?.shift, gesture, blockStyle, targetStyle, handleScroll };
}

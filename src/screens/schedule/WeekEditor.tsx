import { useRef, useState } from 'react';
import { confirmAction } from '../../components/sheet/confirmAction';
import type { ScheduleMember, Shift } from '../../services/generated/api';
import { useSites } from '../../services/sites';
import { formatDate } from '../../utils/dates';
import { useShiftFormat } from '../roster/useShiftFormat';
import { CellSheet } from './CellSheet';
import { useMoveShift } from './editor/useMoveShift';
import { useShiftEditor } from './editor/useShiftEditor';
import { useShiftErrors } from './editor/useShiftErrors';
import { ScheduleGrid } from './grid/ScheduleGrid';
import { ScheduleFooter } from './ScheduleFooter';
import { listCellShifts, type ScheduleCell, type ScheduleDay } from './scheduleWeek';

const DEFAULT_TIMES = { startTime: '09:00', endTime: '17:30', unpaidBreakMin: 30 };

interface WeekEditorProps {
  members: ScheduleMember[];
  days: ScheduleDay[];
  siteId: string | undefined;
  onRefresh: () => Promise<unknown>;
}

export function WeekEditor({ members, days, siteId, onRefresh }: WeekEditorProps) {
  const firstSiteId = useSites().data?.[0]?.id;
  const { formatShift } = useShiftFormat();
  const { showShiftError } = useShiftErrors();
  const { openForm, runAction, sheets } = useShiftEditor();
  const moveShift = useMoveShift();
  const isMoving = useRef(false);
  const [selection, setSelection] = useState<{ memberId: string; day: ScheduleDay } | null>(null);
  const selectedMember = members.find((member) => member.id === selection?.memberId);
  const selectedCell = selection && selectedMember && { member: selectedMember, day: selection.day };

  const openAddForm = ({ member, day }: ScheduleCell) =>
    openForm({
      mode: 'add',
      date: day.date,
      defaultValues: {
        ...DEFAULT_TIMES,
        assignee: { id: member.id, displayName: member.displayName },
        dates: [day.date],
        siteId: siteId ?? member.latestSiteId ?? firstSiteId ?? '',
        jobRole: member.latestJobRole ?? member.jobTitle ?? '',
        note: '',
      },
    });

  const handleCellPress = (cell: ScheduleCell) => {
    // Until a move has been saved, the cells show outdated shifts.
    if (isMoving.current) return;
    if (listCellShifts(cell).length > 0) setSelection({ memberId: cell.member.id, day: cell.day });
    else openAddForm(cell);
  };

  const handleDrop = async (shift: Shift, { member, day }: ScheduleCell) => {
    isMoving.current = true;
    const isConfirmed =
      shift.status === 'draft' ||
      (await confirmAction({
        title: 'Move a published shift?',
        message: `${formatShift(shift)} moves to ${member.displayName} on ${formatDate(day.date)}. Everyone affected is told at once.`,
        confirmLabel: 'Move and notify',
      }));
    if (isConfirmed) await moveShift(shift, member, day.date).then(onRefresh, showShiftError);
    isMoving.current = false;
  };

  return (
    <>
      <ScheduleGrid
        members={members}
        days={days}
        siteId={siteId}
        onRefresh={onRefresh}
        onCellPress={handleCellPress}
        onDrop={handleDrop}
      />
      <ScheduleFooter members={members} siteId={siteId} />
      {selectedCell && (
        <CellSheet
          cell={selectedCell}
          onAction={(action, shift) => runAction(action, shift, selectedCell.member)}
          onAdd={() => openAddForm(selectedCell)}
          onClose={() => setSelection(null)}
        />
      )}
      {sheets}
    </>
  );
}

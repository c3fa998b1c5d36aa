import { useState } from 'react';
import { confirmAction } from '../../../components/sheet/confirmAction';
import { showToast } from '../../../components/toast';
import type { Shift, ShiftAssignee } from '../../../services/generated/api';
import { useRemoveShift } from '../../../services/shifts';
import { getFirstName } from '../../../utils/text';
import { useShiftFormat } from '../../roster/useShiftFormat';
import { MoveShiftSheet } from './MoveShiftSheet';
import { ShiftFormSheet, type ShiftFormRequest } from './ShiftFormSheet';
import { useDeletedDraft } from './UndoBanner';
import { useShiftErrors } from './useShiftErrors';

export type ShiftAction = 'edit' | 'move' | 'duplicate' | 'remove';

interface ShiftEditorOptions {
  /** A published shift gets a new id when it moves to another person. */
  onMoved?: (shift: Shift) => void;
  onDraftDeleted?: () => void;
}

/** The manager's actions, shared by the schedule and the shift's screen. The caller renders `sheets`. */
export function useShiftEditor({ onMoved, onDraftDeleted }: ShiftEditorOptions = {}) {
  const { formatShift, getDate, getWallClockTime } = useShiftFormat();
  const { showShiftError } = useShiftErrors();
  const { mutateAsync: removeShift } = useRemoveShift();
  const [formRequest, setFormRequest] = useState<ShiftFormRequest | null>(null);
  const [moveRequest, setMoveRequest] = useState<{ shift: Shift; assignee: ShiftAssignee } | null>(null);

  const openPrefilledForm = (mode: 'edit' | 'duplicate', shift: Shift, assignee: ShiftAssignee) => {
    const date = getDate(shift.start);
    const defaultValues = {
      assignee,
      dates: mode === 'edit' ? [date] : [],
      startTime: getWallClockTime(shift.start),
      endTime: getWallClockTime(shift.end),
      unpaidBreakMin: shift.unpaidBreakMin,
      siteId: shift.siteId,
      jobRole: shift.jobRole ?? '',
      note: shift.note ?? '',
    };
    setFormRequest({ mode, date, defaultValues, editedShift: mode === 'edit' ? shift : undefined });
  };

  const deleteDraft = async (draft: Shift) => {
    await removeShift(draft);
    useDeletedDraft.setState({ draft });
    onDraftDeleted?.();
  };

  const cancelShift = async (shift: Shift, assignee: ShiftAssignee) => {
    const isConfirmed = await confirmAction({
      title: 'Cancel this shift?',
      message: `${getFirstName(assignee.displayName)} will be told that ${formatShift(shift)} is cancelled.`,
      confirmLabel: 'Cancel and notify',
      cancelLabel: 'Keep shift',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await removeShift(shift);
    showToast('Shift cancelled');
  };

  const runAction = (action: ShiftAction, shift: Shift, { id, displayName }: ShiftAssignee) => {
    const assignee = { id, displayName };
    if (action === 'move') setMoveRequest({ shift, assignee });
    else if (action !== 'remove') openPrefilledForm(action, shift, assignee);
    else if (shift.status === 'draft') deleteDraft(shift).catch(showShiftError);
    else cancelShift(shift, assignee).catch(showShiftError);
  };

  const sheets = (
    <>
      {formRequest && <ShiftFormSheet {...formRequest} onClose={() => setFormRequest(null)} />}
      {moveRequest && (
        <MoveShiftSheet {...moveRequest} onMoved={onMoved} onClose={() => setMoveRequest(null)} />
      )}
    </>
  );
  return { openForm: setFormRequest, runAction, sheets };
}

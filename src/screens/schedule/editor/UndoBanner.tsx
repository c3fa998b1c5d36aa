import { useEffect } from 'react';
import { create } from 'zustand';
import { Banner } from '../../../components/Banner';
import type { Shift } from '../../../services/generated/api';
import { useCreateShifts } from '../../../services/shifts';
import { useAction } from '../../common/useAction';
import { getShiftInput } from './getShiftInput';
import { useShiftErrors } from './useShiftErrors';

const UNDO_TIMEOUT_MS = 10_000;

/** A store, because a draft deleted from its detail screen is restored from the schedule. */
export const useDeletedDraft = create<{ draft: Shift | null }>(() => ({ draft: null }));

function clearDeletedDraft(draft: Shift): void {
  if (useDeletedDraft.getState().draft === draft) useDeletedDraft.setState({ draft: null });
}

export function UndoBanner({ draft }: { draft: Shift }) {
  const createShifts = useCreateShifts();
  const { showShiftError } = useShiftErrors();
  const action = useAction(() =>
    createShifts.mutateAsync([getShiftInput(draft)]).then(() => clearDeletedDraft(draft), showShiftError),
  );

  useEffect(() => {
    const timer = setTimeout(() => clearDeletedDraft(draft), UNDO_TIMEOUT_MS);
    return () => {
      clearTimeout(timer);
      clearDeletedDraft(draft);
    };
  }, [draft]);

  return (
    <Banner
      tone="indigo"
      icon="trash-outline"
      message="Draft deleted"
      action={{ label: 'Undo', ...action }}
    />
  );
}

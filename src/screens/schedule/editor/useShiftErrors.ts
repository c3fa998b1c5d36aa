import type { FormStatus } from '../../../components/form/fieldProps';
import { showToast } from '../../../components/toast';
import { describeError } from '../../../services/errorMessages';
import { getConflictingShift } from '../../../services/shifts';
import { useShiftFormat } from '../../roster/useShiftFormat';

/** Error messages that name the conflicting shift of an overlap. */
export function useShiftErrors() {
  const { formatShift } = useShiftFormat();

  const describeShiftError = (error: unknown) => {
    const shift = getConflictingShift(error);
    return shift
      ? `This overlaps their shift on ${formatShift(shift)} at ${shift.siteName}.`
      : describeError(error);
  };

  return {
    showShiftError: (error: unknown) => showToast(describeShiftError(error), 'error'),
    buildFormStatus: (form: FormStatus & { submitError: unknown }): FormStatus => ({
      ...form,
      errorMessage: form.submitError ? describeShiftError(form.submitError) : undefined,
    }),
  };
}

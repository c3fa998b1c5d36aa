import { useCurrentUser } from '../../../auth/AuthContext';
import { FormSheet } from '../../../components/form/FormSheet';
import { showToast } from '../../../components/toast';
import type { Shift, ShiftInput, ShiftTimes } from '../../../services/generated/api';
import { useCreateShifts, useUpdateShift } from '../../../services/shifts';
import { buildInterval } from '../../../utils/buildInterval';
import { formatDate, getWeekStart, type LocalDate } from '../../../utils/dates';
import { formatCount, joinDetails } from '../../../utils/text';
import { shiftFormSchema, type ShiftFormValues } from '../../../validators/shifts';
import { useApiForm } from '../../common/useApiForm';
import { AssigneeField } from './AssigneeField';
import { DaysField } from './DaysField';
import { RecentTimes } from './RecentTimes';
import { ShiftFields } from './ShiftFields';
import { useShiftErrors } from './useShiftErrors';

const TITLES = { add: 'Add shift', duplicate: 'Duplicate shift', edit: 'Edit shift' };

export interface ShiftFormRequest {
  mode: keyof typeof TITLES;
  /** A date in the week whose days the form offers. */
  date: LocalDate;
  defaultValues: ShiftFormValues;
  /** As it was when the form opened, so that the server detects a stale edit. */
  editedShift?: Shift;
}

export function ShiftFormSheet({
  mode,
  date,
  defaultValues,
  editedShift,
  onClose,
}: ShiftFormRequest & { onClose: () => void }) {
  const { timezone, weekStartsOn } = useCurrentUser().organization;
  const { buildFormStatus } = useShiftErrors();
  const createShifts = useCreateShifts();
  const updateShift = useUpdateShift();

  const form = useApiForm({
    schema: shiftFormSchema,
    defaultValues,
    async onSubmit({ assignee, dates, startTime, endTime, ...values }) {
      const buildInput = (shiftDate: LocalDate): ShiftInput => ({
        ...values,
        ...buildInterval(shiftDate, { startTime, endTime }, timezone),
        userId: assignee.id,
      });
      if (editedShift)
        await updateShift.mutateAsync({
          ...buildInput(date),
          id: editedShift.id,
          version: editedShift.version,
        });
      else await createShifts.mutateAsync(dates.map(buildInput));
      showToast(editedShift ? 'Shift saved' : `${formatCount(dates.length, 'draft')} added`);
      onClose();
    },
  });

  const applyTimes = async (times: ShiftTimes) => {
    for (const name of ['startTime', 'endTime', 'unpaidBreakMin'] as const)
      form.setValue(name, times[name], { shouldDirty: true });
    if (mode === 'add') await form.submit();
  };

  return (
    <FormSheet
      title={TITLES[mode]}
      subtitle={joinDetails(defaultValues.assignee.displayName, mode !== 'add' && formatDate(date))}
      form={buildFormStatus(form)}
      submitLabel={editedShift?.status === 'published' ? 'Save and notify' : 'Save draft'}
      onClose={onClose}
    >
      {mode === 'duplicate' && <AssigneeField control={form.control} name="assignee" label="Person" />}
      {mode !== 'edit' && (
        <DaysField
          control={form.control}
          name="dates"
          label="Days"
          weekStart={getWeekStart(date, weekStartsOn)}
        />
      )}
      {mode !== 'duplicate' && (
        <RecentTimes label={mode === 'add' ? 'Add with one tap' : 'Recent times'} onSelect={applyTimes} />
      )}
      <ShiftFields
        control={form.control}
        onJobRoleSelect={(jobRole) => form.setValue('jobRole', jobRole, { shouldDirty: true })}
      />
    </FormSheet>
  );
}

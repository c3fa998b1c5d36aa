import { FormSheet } from '../../../components/form/FormSheet';
import type { Shift, ShiftAssignee } from '../../../services/generated/api';
import { moveFormSchema } from '../../../validators/shifts';
import { DateField } from '../../common/DateTimeFields';
import { useApiForm } from '../../common/useApiForm';
import { useShiftFormat } from '../../roster/useShiftFormat';
import { AssigneeField } from './AssigneeField';
import { useMoveShift } from './useMoveShift';
import { useShiftErrors } from './useShiftErrors';

interface MoveShiftSheetProps {
  shift: Shift;
  assignee: ShiftAssignee;
  onMoved?: (shift: Shift) => void;
  onClose: () => void;
}

export function MoveShiftSheet({ shift, assignee, onMoved, onClose }: MoveShiftSheetProps) {
  const { formatShift, getDate } = useShiftFormat();
  const { buildFormStatus } = useShiftErrors();
  const moveShift = useMoveShift();
  const form = useApiForm({
    schema: moveFormSchema,
    defaultValues: { assignee, date: getDate(shift.start) },
    async onSubmit(values) {
      const movedShift = await moveShift(shift, values.assignee, values.date);
      onClose();
      onMoved?.(movedShift);
    },
  });
  return (
    <FormSheet
      title="Move shift"
      subtitle={formatShift(shift)}
      form={buildFormStatus(form)}
      submitLabel={shift.status === 'published' ? 'Move and notify' : 'Move draft'}
      onClose={onClose}
    >
      <AssigneeField control={form.control} name="assignee" label="Person" />
      <DateField control={form.control} name="date" label="Date" hint="The times stay the same." />
    </FormSheet>
  );
}

import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useToday } from '../../../auth/useToday';
import { FormSheet } from '../../../components/form/FormSheet';
import { TextField } from '../../../components/form/TextField';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { showToast } from '../../../components/toast';
import type { TerminationInput } from '../../../services/generated/api';
import { useTerminateEmployment } from '../../../services/people';
import { terminationFormSchema } from '../../../validators/hr';
import { DeactivationSheet } from '../../accounts/DeactivationSheet';
import { DateField } from '../../common/DateTimeFields';
import { useApiForm } from '../../common/useApiForm';
import type { RecordSheetProps } from './useRecordForm';

const TIMING_OPTIONS = [
  { value: false, label: 'After a last day' },
  { value: true, label: 'Right now' },
];

export function TerminationSheet({ record, onClose }: RecordSheetProps) {
  const { userId, displayName } = record;
  const today = useToday();
  const terminateEmployment = useTerminateEmployment(userId);
  const [unconfirmedInput, setUnconfirmedInput] = useState<TerminationInput | null>(null);
  const form = useApiForm({
    schema: terminationFormSchema,
    defaultValues: {
      isImmediate: false,
      lastWorkingDate: record.lastWorkingDate ?? today,
      reason: record.terminationReason ?? '',
    },
    async onSubmit({ isImmediate, lastWorkingDate, reason }) {
      setUnconfirmedInput({ reason, lastWorkingDate: isImmediate ? undefined : lastWorkingDate });
    },
  });
  const isImmediate = useWatch({ control: form.control, name: 'isImmediate' });

  const saveTermination = async (input: TerminationInput) => {
    await terminateEmployment.mutateAsync(input);
    showToast('Departure recorded');
    onClose();
  };

  return (
    <>
      <FormSheet
        title="Departure"
        subtitle={displayName}
        form={form}
        submitLabel="Continue"
        onClose={onClose}
      >
        <SegmentedControl
          options={TIMING_OPTIONS}
          value={isImmediate}
          onChange={(value) => form.setValue('isImmediate', value)}
        />
        {!isImmediate && <DateField control={form.control} name="lastWorkingDate" label="Last working day" />}
        <TextField
          control={form.control}
          name="reason"
          label="Reason"
          hint="Only HR sees the reason."
          multiline
        />
      </FormSheet>
      {unconfirmedInput && (
        <DeactivationSheet
          userId={userId}
          displayName={displayName}
          lastWorkingDate={unconfirmedInput.lastWorkingDate}
          onConfirm={() => saveTermination(unconfirmedInput)}
          onClose={() => setUnconfirmedInput(null)}
        />
      )}
    </>
  );
}

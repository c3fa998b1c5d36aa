import { pickBy } from 'es-toolkit/object/pickBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useState } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { showToast } from '../../../components/toast';
import { getErrorResponse } from '../../../services/apiErrors';
import type { HrRecord, HrRecordInput } from '../../../services/generated/api';
import { useReloadHrRecord, useUpdateHrRecord } from '../../../services/hrRecords';
import { useApiForm } from '../../common/useApiForm';
import { listRecordChanges } from '../recordFields';

export interface RecordSheetProps {
  record: HrRecord;
  onClose: () => void;
}

interface RecordFormOptions<Input extends FieldValues, Output> extends RecordSheetProps {
  schema: z.core.$ZodType<Output, Input>;
  defaultValues: NoInfer<Input & DefaultValues<Input>>;
  /** `initialRecord` is the one that filled the form. `latestRecord` differs from it after a conflict. */
  buildInput: (
    values: NoInfer<Output>,
    initialRecord: HrRecord,
    latestRecord: HrRecord,
  ) => Omit<HrRecordInput, 'version'>;
}

/** Sending only these keeps another user's concurrent changes to the other fields. */
export function pickChangedValues<Values extends FieldValues>(
  values: Values,
  oldValues: NoInfer<Partial<Values>>,
): Partial<Values> {
  return pickBy(values, (value, field) => !isEqual(value, oldValues[field]));
}

/** After a 409, keeps the input, lists what changed in `conflictingChanges`, and saves on the newer version. */
export function useRecordForm<Input extends FieldValues, Output extends FieldValues>({
  record,
  schema,
  defaultValues,
  buildInput,
  onClose,
}: RecordFormOptions<Input, Output>) {
  // Held in state, because a background refetch of `record` must not hide a conflict.
  const [initialRecord] = useState(record);
  const [latestRecord, setLatestRecord] = useState(record);
  const updateRecord = useUpdateHrRecord(record.userId);
  const reloadRecord = useReloadHrRecord(record.userId);

  const handleSaveError = async (error: unknown) => {
    if (getErrorResponse(error)?.code === 'stale_record') setLatestRecord(await reloadRecord());
    throw error;
  };
  const form = useApiForm<Input, Output>({
    schema,
    defaultValues,
    async onSubmit(values) {
      const input = buildInput(values, initialRecord, latestRecord);
      await updateRecord.mutateAsync({ ...input, version: latestRecord.version }).catch(handleSaveError);
      showToast('Record saved');
      onClose();
    },
  });
  return { ...form, conflictingChanges: listRecordChanges(initialRecord, latestRecord) };
}

import { TextField } from '../../../components/form/TextField';
import type { HrRecord } from '../../../services/generated/api';
import { notesFormSchema } from '../../../validators/hr';
import { RecordFormSheet } from './RecordFormSheet';
import { RecordSection } from './RecordSection';
import { pickChangedValues, useRecordForm, type RecordSheetProps } from './useRecordForm';

function NotesSheet({ record, onClose }: RecordSheetProps) {
  const form = useRecordForm({
    record,
    onClose,
    schema: notesFormSchema,
    defaultValues: { notes: record.notes ?? '' },
    buildInput: pickChangedValues,
  });
  return (
    <RecordFormSheet title="HR notes" form={form} onClose={onClose}>
      <TextField control={form.control} name="notes" label="Notes" hint="Only HR sees these." multiline />
    </RecordFormSheet>
  );
}

export function NotesSection({ record }: { record: HrRecord }) {
  const details = [{ label: 'Only HR sees these', value: record.notes, isFullWidth: true }];
  return (
    <RecordSection
      label="HR notes"
      record={record}
      details={details}
      canEdit={record.canEditAll}
      EditSheet={NotesSheet}
    />
  );
}

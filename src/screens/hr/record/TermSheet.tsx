import { useToday } from '../../../auth/useToday';
import { Button } from '../../../components/Button';
import { confirmAction } from '../../../components/sheet/confirmAction';
import { showToast } from '../../../components/toast';
import type { EmploymentTerm, HrRecord } from '../../../services/generated/api';
import { useDeleteEmploymentTerm } from '../../../services/hrRecords';
import { formatFullDate, type LocalDate } from '../../../utils/dates';
import { termFormSchema } from '../../../validators/hr';
import { DateField } from '../../common/DateTimeFields';
import { useAction } from '../../common/useAction';
import { buildTermFormValues, TermFields } from '../fields/TermFields';
import { RecordFormSheet } from './RecordFormSheet';
import { pickChangedValues, useRecordForm, type RecordSheetProps } from './useRecordForm';

function getDefaultEffectiveDate({ startDate, terms }: HrRecord, today: LocalDate): LocalDate {
  return startDate && (terms.length === 0 || startDate > today) ? startDate : today;
}

function RemoveTermButton({ record, term, onClose }: RecordSheetProps & { term: EmploymentTerm }) {
  const deleteTerm = useDeleteEmploymentTerm(record.userId);
  const action = useAction(async () => {
    const message = `What changed on ${formatFullDate(term.effectiveFrom)} no longer applies. History keeps a note of it.`;
    if (
      !(await confirmAction({
        title: 'Remove this entry?',
        message,
        confirmLabel: 'Remove',
        isDestructive: true,
      }))
    )
      return;
    await deleteTerm.mutateAsync(term.effectiveFrom);
    showToast('Entry removed');
    onClose();
  });
  return <Button label="Remove entry" variant="danger" {...action} />;
}

/** Corrects `term`, or without one, records a change from a chosen date. */
export function TermSheet({ record, term, onClose }: RecordSheetProps & { term?: EmploymentTerm }) {
  const today = useToday();
  const form = useRecordForm({
    record,
    onClose,
    schema: termFormSchema,
    defaultValues: {
      effectiveFrom: term?.effectiveFrom ?? getDefaultEffectiveDate(record, today),
      term: buildTermFormValues(term ?? record),
    },
    buildInput({ effectiveFrom, term: values }, { terms }) {
      const replacedTerm = terms.findLast((candidate) => candidate.effectiveFrom <= effectiveFrom);
      return { term: { effectiveFrom, ...pickChangedValues(values, replacedTerm ?? {}) } };
    },
  });
  return (
    <RecordFormSheet
      title="Job"
      subtitle={term && `From ${formatFullDate(term.effectiveFrom)}`}
      form={form}
      footer={term && <RemoveTermButton record={record} term={term} onClose={onClose} />}
      onClose={onClose}
    >
      {!term && (
        <DateField
          control={form.control}
          name="effectiveFrom"
          label="Applies from"
          hint="A later date schedules the change."
        />
      )}
      <TermFields control={form.control} />
    </RecordFormSheet>
  );
}

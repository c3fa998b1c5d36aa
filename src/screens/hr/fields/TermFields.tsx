import type { FieldPathByValue } from 'react-hook-form';
import type { FieldProps } from '../../../components/form/fieldProps';
import { FieldRow } from '../../../components/form/FieldRow';
import { SelectField } from '../../../components/form/SelectField';
import { TextField } from '../../../components/form/TextField';
import type { InitialTermInput } from '../../../services/generated/api';
import type { TermFormValues } from '../../../validators/hr';
import { EMPLOYMENT_TYPE_LABELS } from '../recordFields';
import { LookupField } from './LookupField';

const EMPLOYMENT_TYPE_OPTIONS = [
  ...Object.entries(EMPLOYMENT_TYPE_LABELS).map(([value, label]) => ({ value, label })),
  { value: null, label: 'Not set' },
];

export function buildTermFormValues(term: InitialTermInput = {}): TermFormValues {
  const { jobTitleId = null, departmentId = null, employmentType = null } = term;
  return {
    jobTitleId,
    departmentId,
    employmentType,
    contractHoursWeek: String(term.contractHoursWeek ?? ''),
  };
}

export function TermFields<Values extends { term: TermFormValues }>({
  control,
}: Pick<FieldProps<Values, unknown>, 'control'>) {
  // TypeScript cannot derive a path from the constraint on Values.
  const getPath = <Value,>(field: keyof TermFormValues) => `term.${field}` as FieldPathByValue<Values, Value>;
  return (
    <>
      <LookupField control={control} name={getPath<string | null>('jobTitleId')} kind="jobTitle" />
      <LookupField control={control} name={getPath<string | null>('departmentId')} kind="department" />
      <FieldRow>
        <SelectField
          control={control}
          name={getPath<string | number | null>('employmentType')}
          label="Employment type"
          options={EMPLOYMENT_TYPE_OPTIONS}
        />
        <TextField
          control={control}
          name={getPath<string>('contractHoursWeek')}
          label="Hours a week"
          keyboardType="decimal-pad"
          returnKeyType="done"
        />
      </FieldRow>
    </>
  );
}

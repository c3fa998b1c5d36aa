import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';

export interface FieldProps<Values extends FieldValues, Value> {
  control: Control<Values, unknown, FieldValues>;
  name: FieldPathByValue<Values, Value>;
  label: string;
  hint?: string;
}

/** What FormSheet and FormScreen need from a form. */
export interface FormStatus {
  isDirty: boolean;
  isSubmitting: boolean;
  /** A failure that belongs to no field. */
  errorMessage: string | undefined;
  submit: () => Promise<void>;
}
